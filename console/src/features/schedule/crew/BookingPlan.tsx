import { BOOKING_WARNINGS, type BookingPlan as Plan } from '@callmark/contract';
import { List } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api, queryOptions } from '../../../api';
import { useT as useCrewT } from '../../../components/crew/locale';
import { nameAmong } from '../../../components/crew/names';
import { useCheckWording } from '../../../components/crew/wording';
import { Loaded } from '../../../components/feedback/Loaded';
import { Notice } from '../../../components/feedback/Notice';
import { useApiForm } from '../../../components/forms/api-form';
import { Form } from '../../../components/forms/Form';
import { useBulkReport } from '../../../components/table/bulk';
import { inOneLine, useFormat } from '../../../lib/format';
import type { Tone } from '../../../theme/colors';
import { useT } from './locale';
import type { Subject } from './subject';

/** Who would be booked and who left out, with the button that does it. */
export function BookingPlan({ kind, id }: Subject): React.JSX.Element {
  const t = useT();
  const crewT = useCrewT();
  const format = useFormat();
  const word = useCheckWording();
  const report = useBulkReport(count => t('booked', { count }));
  const plan = useQuery({
    ...queryOptions(
      kind === 'event' ? api.getEventBookingPlan : api.getShiftBookingPlan,
      { params: { id } },
    ),
    gcTime: 0,
  });
  const applicants = plan.data?.applicants ?? [];
  const eligible = applicants.filter(({ cause }) => !cause);
  const form = useApiForm({
    endpoint: api.bookMany,
    values: {},
    request: () => ({ body: { ids: eligible.map(each => each.id) } }),
    onSaved: result => report(result, nameAmong(eligible)),
  });

  function listed(
    tone: Tone,
    title: string,
    people: Plan['applicants'],
  ): ReactNode {
    return (
      people.length > 0 && (
        <Notice key={title} tone={tone} title={title}>
          <List size="sm" mt={4} spacing={2}>
            {people.map(each => (
              <List.Item key={each.id}>
                {inOneLine(each.name, each.role, format.date(each.callTime))}
              </List.Item>
            ))}
          </List>
        </Notice>
      )
    );
  }

  const leftOut = [
    ...new Set(applicants.flatMap(({ cause }) => cause ?? [])),
  ].map(cause =>
    listed(
      'warning',
      t('plan.leftOut', { reason: word.cause(cause) }),
      applicants.filter(each => each.cause === cause),
    ),
  );
  const count = eligible.length;

  return (
    <Loaded query={plan}>
      {() =>
        count === 0 ? (
          <>
            <Notice title={t('plan.none')} />
            {leftOut}
          </>
        ) : (
          <Form form={form} submitLabel={t('plan.submit', { count })}>
            <Notice tone="accent" title={t('plan.eligible', { count })}>
              {t('plan.order')}
            </Notice>
            {BOOKING_WARNINGS.map(warning =>
              listed(
                'muted',
                t('plan.noted', { reason: crewT(`checks.${warning}`) }),
                eligible.filter(({ warnings }) => warnings.includes(warning)),
              ),
            )}
            {leftOut}
          </Form>
        )
      }
    </Loaded>
  );
}
