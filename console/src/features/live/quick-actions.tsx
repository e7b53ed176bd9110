import { hasEnded, toIso } from '@callmark/contract';
import { LogOut, type LucideIcon, Megaphone, UserX } from 'lucide-react';
import { api } from '../../api';
import { OfferCoverDialog } from '../../components/cover/OfferCoverDialog';
import { useConfirm } from '../../components/overlays/confirm';
import { useOpenDialog } from '../../components/overlays/dialogs';
import { useT as useTimesheetT } from '../../components/timesheets/locale';
import { fullName, useFormat } from '../../lib/format';
import { useCan } from '../../lib/session';
import { toastDone } from '../../lib/toast';
import { write } from '../../lib/write';
import { useT } from './locale';
import type { CrewRow } from './roster';

interface QuickAction {
  label: string;
  icon: LucideIcon;
  run: () => Promise<unknown>;
}

/** No timesheet has this version, so a decision about someone who has checked in meanwhile is refused. */
const NO_TIMESHEET = toIso(0);

function decide(
  { person, shiftId, timesheet }: CrewRow,
  decision: object,
): Promise<unknown> {
  const seen = timesheet?.updatedAt ?? NO_TIMESHEET;
  return write(api.decideTimesheet, {
    body: { talentId: person.id, shiftId, seen, ...decision },
  });
}

/** The one thing that is most often done about such a row. All else is in its drawer. */
export function useQuickAction(row: CrewRow): QuickAction | undefined {
  const t = useT();
  const timesheetT = useTimesheetT();
  const format = useFormat();
  const can = useCan();
  const confirm = useConfirm();
  const openDialog = useOpenDialog();
  const { presence, shift, toPlannedEnd, timesheet } = row;
  const name = fullName(row.person);
  const mayOffer = can(api.makeOffers) && !hasEnded(shift, Date.now());
  const offer = (): Promise<void> =>
    openDialog(close => <OfferCoverDialog shift={shift} onClose={close} />);

  async function markNoShow(): Promise<void> {
    const isMarked = await confirm({
      title: timesheetT('noShow.title', { name }),
      body: timesheetT('noShow.body'),
      confirmLabel: timesheetT('action.noShow'),
      danger: true,
      action: () => decide(row, { noShow: true }),
    });
    if (isMarked) {
      toastDone(timesheetT('done.noShow', { name }));
    }
    if (isMarked && mayOffer) {
      await offer();
    }
  }

  async function checkOut({
    hours: paid,
    ...times
  }: NonNullable<typeof toPlannedEnd>): Promise<void> {
    const hours = format.hours(paid);
    const isSaved = await confirm({
      title: t('checkOut.title', { name, time: format.time(times.endAt) }),
      body: t(times.breakMin > 0 ? 'checkOut.withBreak' : 'checkOut.body', {
        times: format.times(times.startAt, times.endAt),
        minutes: times.breakMin,
        hours,
      }),
      confirmLabel: t('checkOut.confirm'),
      action: () => decide(row, times),
    });
    if (isSaved) {
      toastDone(timesheetT('done.times', { name, hours }));
    }
  }

  // Any decision would answer the person's query, which only the drawer shows.
  if (timesheet?.holdReason === 'open_query') {
    return undefined;
  }
  if (presence === 'late' || presence === 'missing_check_in') {
    return { label: t('noShow'), icon: UserX, run: markNoShow };
  }
  if (toPlannedEnd) {
    return {
      label: t('checkOut.confirm'),
      icon: LogOut,
      run: () => checkOut(toPlannedEnd),
    };
  }
  return presence === 'no_show' && mayOffer && shift.filled < shift.spots
    ? { label: t('offerCover'), icon: Megaphone, run: offer }
    : undefined;
}
