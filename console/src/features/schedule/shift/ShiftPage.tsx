import { dayOf, hasBegun, type ShiftOverview } from '@callmark/contract';
import { Outlet, useNavigate } from '@tanstack/react-router';
import {
  Ban,
  Clock,
  Coins,
  Copy,
  History,
  Pencil,
  Printer,
  UserPlus,
} from 'lucide-react';
import { api } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { Notice } from '../../../components/feedback/Notice';
import { Page } from '../../../components/layout/Page';
import { MoreMenu } from '../../../components/overlays/MoreMenu';
import { inOneLine, useFormat } from '../../../lib/format';
import { useCan } from '../../../lib/session';
import { useCancel } from '../cancel/cancel';
import { useCopy } from '../copy/copy';
import { BookEligibleButton } from '../crew/BookEligibleButton';
import { CrewTabs } from '../crew/CrewTabs';
import type { Subject } from '../crew/subject';
import { FillPill } from '../fill/FillPill';
import { LoadedPage } from '../LoadedPage';
import { useShiftOverview } from '../overview';
import { fillOf, isAhead, whenOf } from '../shift-facts';
import { useShowDialog } from '../show-dialog';
import { Trail } from '../Trail';
import { useT } from './locale';
import { RateCorrectionForm } from './RateCorrectionForm';
import { ShiftDetails } from './ShiftDetails';
import classes from './ShiftPage.module.css';

export function ShiftPage(): React.JSX.Element {
  const t = useT();
  return (
    <LoadedPage title={t('shift')} query={useShiftOverview()}>
      {overview => <Contents key={overview.shift.id} overview={overview} />}
    </LoadedPage>
  );
}

function Contents({
  overview,
}: {
  overview: ShiftOverview;
}): React.JSX.Element {
  const { shift, isWorked } = overview;
  const { id, title, role, status, eventId, eventName } = shift;
  const t = useT();
  const format = useFormat();
  const can = useCan();
  const navigate = useNavigate();
  const show = useShowDialog();
  const copy = useCopy();
  const cancel = useCancel();
  const params = { id };
  const mayHaveHours = isWorked || hasBegun(shift, Date.now());
  const subject: Subject = { kind: 'shift', id, name: `${title}, ${role}` };

  const choices = [
    {
      label: t('copy'),
      icon: Copy,
      isShown: can(api.copyShifts),
      onClick: () => copy.shifts([shift]),
    },
    {
      label: t('sheet'),
      icon: Printer,
      isShown: status !== 'cancelled',
      onClick: () => navigate({ to: '/shifts/$id/sheet', params }),
    },
    {
      label: t('common.pages.timesheets'),
      icon: Clock,
      isShown: can('timesheets') && mayHaveHours,
      onClick: () => navigate({ to: '/timesheets', search: { shiftId: id } }),
    },
    {
      label: t('rate.action'),
      icon: Coins,
      isShown: can(api.correctRate) && mayHaveHours,
      onClick: () =>
        show(t('rate.action'), <RateCorrectionForm shift={shift} />),
    },
    {
      label: t('history'),
      icon: History,
      isShown: can(api.listAudit),
      onClick: () =>
        navigate({ to: '/settings/audit', search: { shiftId: id } }),
    },
    {
      label: t('cancel'),
      icon: Ban,
      danger: true,
      isShown: can(api.cancelShifts) && isAhead(shift),
      onClick: () => cancel.shifts([shift]),
    },
  ];

  return (
    <Page
      title={inOneLine(title !== eventName && title, role)}
      parent={
        <Trail
          day={dayOf(shift.callTime, format.zone)}
          eventId={eventId}
          eventName={eventName}
        />
      }
      badge={<FillPill fill={fillOf(shift)} />}
      description={inOneLine(whenOf(shift, format), shift.venueName)}
      actions={
        <>
          <MoreMenu choices={choices} />
          {can(api.editShift) && status !== 'cancelled' && (
            <>
              <LinkButton
                to="/shifts/$id/edit"
                params={params}
                search
                variant="default"
                leftSection={<Pencil />}
              >
                {t('common.edit')}
              </LinkButton>
              {status === 'open' && shift.applicants > 0 && (
                <BookEligibleButton subject={subject} variant="default" />
              )}
              <LinkButton
                to="/shifts/$id/people"
                params={params}
                search
                leftSection={<UserPlus />}
              >
                {t('addPeople')}
              </LinkButton>
            </>
          )}
        </>
      }
    >
      {status === 'cancelled' && (
        <Notice title={t('cancelled')}>{shift.cancelReason}</Notice>
      )}
      <div className={classes.columns}>
        <CrewTabs subject={subject} overview={overview} />
        <ShiftDetails {...overview} />
      </div>
      <Outlet />
    </Page>
  );
}
