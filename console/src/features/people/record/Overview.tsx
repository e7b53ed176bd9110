import { daysBetween } from '@callmark/contract';
import { api } from '../../../api';
import { StandingPill } from '../../../components/crew/StandingPill';
import { StatusPill } from '../../../components/display/StatusPill';
import { Loaded } from '../../../components/feedback/Loaded';
import { Section } from '../../../components/layout/Section';
import { useT as useReviewT } from '../../../components/reviews/locale';
import { useFormat } from '../../../lib/format';
import { useCan } from '../../../lib/session';
import { usePerson } from '../person';
import { Lines, LinkLine } from './Lines';
import { useT } from './locale';
import { Qualifications } from './Qualifications';
import { useDocuments, useTimeOff, useUpcomingShifts } from './queries';
import { ReviewPill } from './ReviewPill';

const OVER_THIS_PAGE = {
  from: '/people/$id',
  search: true,
  resetScroll: false,
} as const;

function UpcomingShifts(): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  return (
    <Section title={t('shifts.upcoming')}>
      <Loaded query={useUpcomingShifts()}>
        {rows => (
          <Lines rows={rows} empty={t('shifts.noneUpcoming')}>
            {({ shift, standing }) => (
              <LinkLine
                to="/shifts/$id"
                params={{ id: shift.id }}
                name={`${format.date(shift.callTime)} · ${shift.title}`}
                facts={[
                  format.times(shift.callTime, shift.endTime),
                  shift.role,
                  shift.venueName,
                ]}
                end={<StandingPill standing={standing} />}
              />
            )}
          </Lines>
        )}
      </Loaded>
    </Section>
  );
}

function Documents(): React.JSX.Element {
  const t = useT();
  const reviewT = useReviewT();
  const format = useFormat();
  return (
    <Section title={t('documents.title')}>
      <Loaded query={useDocuments()}>
        {rows => (
          <Lines rows={rows} empty={t('documents.none')}>
            {({
              id,
              label,
              type,
              status,
              expiresOn,
              createdAt,
              reviewerNote,
            }) => (
              <LinkLine
                {...OVER_THIS_PAGE}
                to="/people/$id/documents/$recordId"
                params={{ recordId: id }}
                name={label || reviewT(`document.types.${type}`)}
                facts={[
                  t('documents.sent', { day: format.date(createdAt, 'dated') }),
                  expiresOn &&
                    t(
                      status === 'expired'
                        ? 'qualifications.ended'
                        : 'qualifications.until',
                      {
                        day: format.day(expiresOn, 'dated'),
                      },
                    ),
                  reviewerNote,
                ]}
                end={<ReviewPill status={status} />}
              />
            )}
          </Lines>
        )}
      </Loaded>
    </Section>
  );
}

function TimeOff(): React.JSX.Element {
  const t = useT();
  const reviewT = useReviewT();
  const format = useFormat();
  return (
    <Section title={t('timeOff.title')}>
      <Loaded query={useTimeOff()}>
        {rows => (
          <Lines
            rows={rows.toSorted((a, b) =>
              b.startDate.localeCompare(a.startDate),
            )}
            empty={t('timeOff.none')}
          >
            {({
              id,
              startDate,
              endDate,
              reason,
              status,
              takeBackRequestedAt,
            }) => (
              <LinkLine
                {...OVER_THIS_PAGE}
                to="/people/$id/time-off/$recordId"
                params={{ recordId: id }}
                name={format.period(startDate, endDate)}
                facts={[
                  reviewT('timeOff.dayCount', {
                    count: daysBetween(startDate, endDate) + 1,
                  }),
                  reason,
                ]}
                end={
                  takeBackRequestedAt ? (
                    <StatusPill tone="warning">
                      {t('timeOff.takeBack')}
                    </StatusPill>
                  ) : (
                    <ReviewPill status={status} />
                  )
                }
              />
            )}
          </Lines>
        )}
      </Loaded>
    </Section>
  );
}

export function Overview(): React.JSX.Element {
  const can = useCan();
  const isKept = usePerson().status !== 'erased';
  return (
    <>
      {isKept && can(api.listDocuments) && <Qualifications />}
      <UpcomingShifts />
      {isKept && can(api.listDocuments) && <Documents />}
      {isKept && can(api.listTimeOff) && <TimeOff />}
    </>
  );
}
