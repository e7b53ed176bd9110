import type { EventOverview } from '@callmark/contract';
import { Button } from '@mantine/core';
import { Outlet, useNavigate } from '@tanstack/react-router';
import { Ban, Clock, Copy, MapPin, Pencil, Printer } from 'lucide-react';
import { api } from '../../../api';
import { LinkButton } from '../../../components/display/links';
import { StatusPill } from '../../../components/display/StatusPill';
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
import { useFillWording } from '../fill/wording';
import { LoadedPage } from '../LoadedPage';
import { useEventOverview } from '../overview';
import { isAhead, nearestDay } from '../shift-facts';
import { Trail } from '../Trail';
import { useT } from './locale';
import { ShiftGrid } from './ShiftGrid';

export function EventPage(): React.JSX.Element {
  const t = useT();
  return (
    <LoadedPage title={t('event')} query={useEventOverview()}>
      {overview => <Contents key={overview.event.id} overview={overview} />}
    </LoadedPage>
  );
}

function Contents({
  overview,
}: {
  overview: EventOverview;
}): React.JSX.Element {
  const { event, fill, days, venues } = overview;
  const t = useT();
  const format = useFormat();
  const navigate = useNavigate();
  const copy = useCopy();
  const cancel = useCancel();
  const dropOuts = useFillWording().dropOuts(fill);
  const can = useCan();
  const mayWrite = can(api.editEvent);
  const params = { id: event.id };
  const subject: Subject = {
    kind: 'event',
    id: event.id,
    name: event.name,
    days,
  };
  const [first] = days;

  return (
    <Page
      title={event.name}
      parent={<Trail day={nearestDay(days, format.today())} />}
      badge={
        <>
          {first && <FillPill fill={fill} />}
          {dropOuts && <StatusPill tone="danger">{dropOuts}</StatusPill>}
        </>
      }
      description={inOneLine(
        first && format.days(first, days.at(-1) ?? first),
        venues.join(', '),
        event.client,
        event.reference,
      )}
      actions={
        <>
          <MoreMenu
            choices={[
              {
                label: t('edit'),
                icon: Pencil,
                isShown: mayWrite,
                onClick: () =>
                  navigate({ to: '/events/$id/edit', params, search: true }),
              },
              {
                label: t('details'),
                icon: MapPin,
                isShown: mayWrite && isAhead(fill),
                onClick: () =>
                  navigate({ to: '/events/$id/details', params, search: true }),
              },
              {
                label: t('common.pages.timesheets'),
                icon: Clock,
                isShown:
                  can('timesheets') && days.some(day => day <= format.today()),
                onClick: () =>
                  navigate({
                    to: '/timesheets',
                    search: { eventId: event.id },
                  }),
              },
              {
                label: t('cancel'),
                icon: Ban,
                danger: true,
                isShown: mayWrite && isAhead(fill),
                onClick: () => cancel.event(event),
              },
            ]}
          />
          {fill.spots > 0 && (
            <LinkButton
              to="/events/$id/sheet"
              params={params}
              variant="default"
              leftSection={<Printer />}
            >
              {t('sheet')}
            </LinkButton>
          )}
          {mayWrite && first && (
            <Button
              variant="default"
              leftSection={<Copy />}
              onClick={() => copy.event(event)}
            >
              {t('copy')}
            </Button>
          )}
          {mayWrite && fill.applicants > 0 && fill.toFill > 0 && (
            <BookEligibleButton subject={subject} />
          )}
        </>
      }
    >
      <CrewTabs
        subject={subject}
        overview={overview}
        shifts={<ShiftGrid {...overview} />}
      />
      <Outlet />
    </Page>
  );
}
