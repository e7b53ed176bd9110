import {
  judgePosition,
  type PositionVerdict,
  venueOf,
  wordRefusal,
} from '@callmark/contract';
import { useState } from 'react';
import type { Fix, Located } from '../../device/location';
import { type Action, useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { type Permission, usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { useSignedIn } from '../../hooks/useSignedIn';
import { positionOf } from '../../redux/types/outbox';
import { RefusalError } from '../../services/api/errors';
import { type Position, usePosition } from './usePosition';
import { useViewfinder, type Viewfinder } from './useViewfinder';
import { type Errand, whyNotClock } from './why-not-clock';

interface Clocking {
  /** The first permission that is needed and not given. */
  lacking: Permission | undefined;
  position: Position;
  fix: Fix | null;
  /** Null until there is a fix, or the phone has given up on one. */
  verdict: PositionVerdict | null;
  viewfinder: Viewfinder;
  note: string;
  setNote: (note: string) => void;
  ready: boolean;
  submit: Action;
}

function fixOf(located: Located | null): Fix | null {
  return located?.outcome === 'fixed' ? located.fix : null;
}

/** One tap takes the photo, waits for the position and saves, unless that brings a warning not yet seen. */
export function useClocking(errand: Errand, onDone: () => void): Clocking {
  const { shift, direction } = errand;
  const { outbox, store, clock } = useServices();
  const { agency } = useSignedIn();
  const { language } = useFormat();
  const location = usePermission('location');
  const camera = usePermission('camera');
  const position = usePosition(location.standing === 'granted');
  const viewfinder = useViewfinder(direction === 'in');
  const [note, setNote] = useState('');

  function judge(located: Located | null): PositionVerdict | null {
    const fix = fixOf(located);
    return fix || located?.outcome === 'no_fix'
      ? judgePosition(positionOf({ fix }), venueOf(shift), agency)
      : null;
  }
  const verdict = judge(position.located);

  /** Where someone checks out is never flagged, so only having no position is news then. */
  function isNews({ flagReasons }: PositionVerdict): boolean {
    return flagReasons
      .filter(reason => direction === 'in' || reason === 'no_position')
      .some(reason => !verdict?.flagReasons.includes(reason));
  }

  const submit = useAction(async () => {
    const [photo, located] = await Promise.all([
      viewfinder.shoot(),
      position.fresh(),
    ]);
    const latest = judge(located);
    if (!latest || isNews(latest)) {
      return;
    }
    const cause = whyNotClock(store.getState(), errand, clock.now());
    if (cause && cause !== 'done') {
      throw new RefusalError(wordRefusal(cause, language));
    }
    const act = { shiftId: shift.id, fix: fixOf(located), note };
    if (direction === 'out') {
      await outbox.checkOut({ ...act, photo });
      onDone();
    } else if (photo) {
      await outbox.checkIn({ ...act, photo });
      onDone();
    }
  });

  const { status, photo } = viewfinder;
  const needed = status === 'off' ? [location] : [location, camera];
  const lacking = needed.find(({ standing }) => standing !== 'granted');
  const positionBarred = position.located !== null && verdict === null;
  const photoInHand = photo !== null || status === 'ready' || status === 'off';
  return {
    lacking,
    position,
    fix: fixOf(position.located),
    verdict,
    viewfinder,
    note,
    setNote,
    ready: !lacking && !positionBarred && photoInHand,
    submit,
  };
}
