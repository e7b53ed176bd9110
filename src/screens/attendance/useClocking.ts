import {
  judgePosition,
  type PositionVerdict,
  wordRefusal,
} from '@callmark/contract';
import { useRef, useState } from 'react';
import type { KeptFile } from '../../device/files';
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
import { type ClockAction, whyNotClock } from './why-not-clock';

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

/** The time, photo and position that one tap collected. */
interface Evidence {
  at: number;
  photo: KeptFile | null;
  located: Located;
}

function fixOf(located: Located | null): Fix | null {
  return located?.outcome === 'fixed' ? located.fix : null;
}

/** One tap takes the photo, waits for the position and saves, unless that brings a flag not yet seen. */
export function useClocking(
  clockAction: ClockAction,
  onDone: () => void,
): Clocking {
  const { shift, direction } = clockAction;
  const { outbox, store, clock } = useServices();
  const { agency } = useSignedIn();
  const { language } = useFormat();
  const location = usePermission('location');
  const camera = usePermission('camera');
  const position = usePosition(location.status === 'granted');
  const viewfinder = useViewfinder(direction === 'in');
  const [note, setNote] = useState('');
  const unsaved = useRef<Evidence>(null);

  function judge(located: Located | null): PositionVerdict | null {
    const fix = fixOf(located);
    return located && located.outcome !== 'denied'
      ? judgePosition(positionOf({ fix }), shift, agency)
      : null;
  }
  const verdict = judge(position.located);

  function isNews({ flagReasons }: PositionVerdict): boolean {
    return flagReasons.some(reason => !verdict?.flagReasons.includes(reason));
  }

  /** A check-in that paused to show a warning keeps the time of its first tap, as long as its photo and position are unchanged. */
  async function gather(): Promise<Evidence> {
    const last = unsaved.current;
    if (last?.photo === viewfinder.photo && last.located === position.located) {
      return last;
    }
    const at = clock.now();
    const [photo, located] = await Promise.all([
      viewfinder.shoot(),
      position.fresh(),
    ]);
    return { at, photo, located };
  }

  const submit = useAction(async () => {
    const evidence = await gather();
    const { at, photo, located } = evidence;
    const arriving = direction === 'in';
    const cause = whyNotClock(store.getState(), clockAction, at);
    unsaved.current = arriving && photo && !cause ? evidence : null;
    if (cause && cause !== 'done') {
      throw new RefusalError(wordRefusal(cause, language));
    }
    const latest = judge(located);
    if (!latest || (arriving && isNews(latest))) {
      return;
    }
    const act = { shiftId: shift.id, at, fix: fixOf(located), note };
    if (!arriving) {
      await outbox.checkOut({ ...act, photo });
      onDone();
    } else if (photo) {
      await outbox.checkIn({ ...act, photo });
      onDone();
    }
  });

  const { status, photo } = viewfinder;
  const needed = status === 'off' ? [location] : [location, camera];
  const lacking = needed.find(each => each.status !== 'granted');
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
