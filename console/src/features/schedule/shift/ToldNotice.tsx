import {
  type CrewPlace,
  hasEnded,
  needsAcceptance,
  newsOfEdit,
  venueFieldsOf,
  type Shift,
  shiftChangesSchema,
} from '@callmark/contract';
import { api } from '../../../api';
import { Notice } from '../../../components/feedback/Notice';
import { useFormat } from '../../../lib/format';
import { useAll } from '../../../lib/list';
import { useT } from './locale';

const NAMED = 4;

interface ToldNoticeProps {
  shift: Shift;
  /** As they will be sent. */
  changes: object;
  places: Record<'booked' | 'applied', CrewPlace[]>;
}

/** Who will hear of an edit, by the rule that the server then follows. */
export function ToldNotice({
  shift,
  changes,
  places,
}: ToldNoticeProps): React.JSX.Element | null {
  const t = useT();
  const format = useFormat();
  const venues = useAll(api.listVenues, {}).data;
  const { data: edits } = shiftChangesSchema.safeParse(changes);
  if (!edits) {
    return null;
  }
  const venue = venues?.find(({ id }) => id === edits.venueId);
  const after: Shift = {
    ...shift,
    ...edits,
    ...(venue && venueFieldsOf(venue)),
  };
  const now = Date.now();
  const names = (['booked', 'applied'] as const)
    .filter(
      status =>
        Object.values(newsOfEdit({ status }, shift, after, now)).flat().length >
        0,
    )
    .flatMap(status => places[status].map(({ name }) => name));
  if (names.length === 0) {
    return <Notice role="status">{t('told.nobody')}</Notice>;
  }

  const others =
    names.length > NAMED
      ? [t('told.others', { count: names.length - NAMED })]
      : [];
  return (
    <Notice
      tone="info"
      role="status"
      title={t('told.people', { count: names.length })}
    >
      {format.list([...names.slice(0, NAMED), ...others])}.{' '}
      {needsAcceptance(shift, after) &&
        !hasEnded(after, now) &&
        t('told.terms')}
    </Notice>
  );
}
