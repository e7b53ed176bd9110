import { CREW_GROUPS, type CrewOverview } from '@callmark/contract';
import { Stack, Tabs, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { api } from '../../../api';
import { useFilters } from '../../../lib/filters';
import { useFormat } from '../../../lib/format';
import { useCan } from '../../../lib/session';
import { crewFilters } from '../filters';
import { CrewTable } from './CrewTable';
import { FormAnswers } from './FormAnswers';
import { useT } from './locale';
import { Messages } from './Messages';
import type { Subject } from './subject';

interface CrewTabsProps {
  subject: Subject;
  overview: CrewOverview;
  /** An event's first tab. */
  shifts?: ReactNode;
}

export function CrewTabs({
  subject,
  overview: { crew, people, forms },
  shifts,
}: CrewTabsProps): React.JSX.Element {
  const t = useT();
  const format = useFormat();
  const can = useCan();
  const [{ tab }, setFilters] = useFilters(crewFilters);
  // Chosen once, so that booking the first applicant does not turn the page.
  const [usual] = useState(
    !shifts && crew.booked === 0 && crew.applied > 0 && 'applied',
  );

  const tabs = [
    {
      name: 'shifts' as const,
      isShown: Boolean(shifts),
      count: 0,
      panel: shifts,
    },
    ...CREW_GROUPS.map(group => ({
      name: group,
      isShown: group === 'booked' || group === 'off' || can(api.listOffers),
      count: crew[group],
      panel: <CrewTable subject={subject} group={group} />,
    })),
    {
      name: 'messages' as const,
      isShown: can(api.listMessages),
      count: 0,
      panel: <Messages subject={subject} people={people} />,
    },
    {
      name: 'forms' as const,
      isShown: forms.length > 0 && can(api.getFormAnswers),
      count: forms.reduce((sum, { responses }) => sum + responses, 0),
      panel: <FormAnswers subject={subject} forms={forms} />,
    },
  ].filter(({ isShown }) => isShown);
  const named = (wanted: unknown): (typeof tabs)[number]['name'] | undefined =>
    (tabs.find(({ name }) => name === wanted) ?? tabs[0])?.name;

  return (
    <Tabs
      keepMounted={false}
      value={named(tab ?? usual)}
      onChange={chosen => setFilters({ tab: named(chosen) })}
    >
      <Tabs.List>
        {tabs.map(({ name, count }) => (
          <Tabs.Tab key={name} value={name} px="sm">
            {t(`tabs.${name}`)}{' '}
            {count > 0 && (
              <Text span inherit c="dimmed" fw={400} ml={2}>
                {format.number(count)}
              </Text>
            )}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      {tabs.map(({ name, panel }) => (
        <Tabs.Panel key={name} value={name} pt="md">
          <Stack gap="sm">{panel}</Stack>
        </Tabs.Panel>
      ))}
    </Tabs>
  );
}
