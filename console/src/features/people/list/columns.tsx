import { type PersonRow, toMs } from '@callmark/contract';
import { Group, Text } from '@mantine/core';
import { PersonCell } from '../../../components/display/PersonCell';
import { StatusPill } from '../../../components/display/StatusPill';
import { useT as usePeopleT } from '../../../components/people/locale';
import { PersonStatus } from '../../../components/people/PersonStatus';
import type { Column } from '../../../components/table/columns';
import { fullName, useFormat } from '../../../lib/format';
import { useNow } from '../../../lib/now';
import { useCan } from '../../../lib/session';
import { useStandingWords } from '../standing';
import { useT } from './locale';

/** Those that need attention come first, as pills. */
function Qualifications({ person }: { person: PersonRow }): React.JSX.Element {
  const wordsOf = useStandingWords();
  const all = person.qualifications.map(each => ({
    ...each,
    ...wordsOf(each),
  }));
  const fine = all.filter(({ tone }) => tone === 'accent');
  const hasLeft = person.status === 'deactivated' || person.status === 'erased';
  return (
    <Group gap={6} wrap="nowrap">
      {!hasLeft &&
        all
          .filter(each => !fine.includes(each))
          .map(({ id, name, words, tone }) => (
            <StatusPill key={id} tone={tone}>
              {words} · {name}
            </StatusPill>
          ))}
      <Text span inherit truncate>
        {fine.map(({ name }) => name).join(', ')}
      </Text>
    </Group>
  );
}

export function usePeopleColumns(): Column<PersonRow>[] {
  const t = useT();
  const peopleT = usePeopleT();
  const format = useFormat();
  const can = useCan();
  const now = useNow();
  const wordsOf = useStandingWords();
  const nameOf = (person: PersonRow): string =>
    fullName(person) || peopleT('nameless');

  const columns: Column<PersonRow>[] = [
    {
      id: 'name',
      header: t('common.name'),
      value: nameOf,
      cell: person => (
        <PersonCell name={nameOf(person)} detail={person.roles.join(', ')} />
      ),
      sortable: true,
    },
    {
      id: 'email',
      header: t('common.email'),
      value: ({ email }) => email,
      hideBelow: 1300,
    },
    {
      id: 'phone',
      header: t('common.phone'),
      value: ({ phone }) => phone,
      width: 136,
      hideBelow: 860,
    },
    {
      id: 'roles',
      header: t('roles'),
      value: ({ roles }) => roles.join(', '),
      hideBelow: Infinity,
    },
    {
      id: 'payrollRef',
      header: t('payrollRef'),
      value: ({ payrollRef }) => payrollRef,
      width: 160,
      hideBelow: can('documents') ? Infinity : 600,
    },
    {
      id: 'qualifications',
      header: t('qualifications'),
      value: ({ qualifications }) =>
        qualifications
          .map(each => `${each.name}: ${wordsOf(each).words}`)
          .join('; '),
      cell: person => <Qualifications person={person} />,
      hideBelow: 600,
    },
    {
      id: 'next',
      header: t('nextShift'),
      kind: 'instant',
      value: ({ nextCallTime }) => nextCallTime,
      cell: ({ nextCallTime: call }) =>
        call && (toMs(call) < now ? t('underWay') : format.dateTime(call)),
      width: 148,
      hideBelow: 960,
    },
    {
      id: 'status',
      header: t('common.status'),
      value: ({ status }) => peopleT(`statuses.${status}`),
      cell({ status, deletionRequestedAt }) {
        if (deletionRequestedAt) {
          return (
            <StatusPill tone="danger">{peopleT('asksToBeDeleted')}</StatusPill>
          );
        }
        return status === 'active' ? (
          peopleT('statuses.active')
        ) : (
          <PersonStatus status={status} />
        );
      },
      width: 156,
      sortable: true,
      hideBelow: 420,
    },
    {
      id: 'added',
      header: t('added'),
      kind: 'instant',
      value: ({ createdAt }) => createdAt,
      cell: ({ createdAt }) => format.date(createdAt, 'dated'),
      width: 116,
      sortable: true,
      hideBelow: 1080,
    },
  ];
  return columns.filter(
    ({ id }) => id !== 'qualifications' || can('documents'),
  );
}
