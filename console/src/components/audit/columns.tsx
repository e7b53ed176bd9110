import type { AuditEntry } from '@callmark/contract';
import { Text } from '@mantine/core';
import type { Column } from '../table/columns';
import { useT } from './locale';
import { useAuditWording } from './wording';

/** A new record's every field counts as changed, which is too much for a list. */
function isEdit({ action, changes }: AuditEntry): boolean {
  return (
    action.endsWith('.edited') ||
    Object.values(changes).some(({ from }) => from !== null)
  );
}

export function useAuditColumns(): Column<AuditEntry>[] {
  const t = useT();
  const { who, what, changes } = useAuditWording();
  const summary = (entry: AuditEntry): string =>
    changes(entry)
      .map(change => change.join(': '))
      .join(' · ');

  return [
    {
      id: 'what',
      header: t('what'),
      value: what,
      cell: entry => (
        <>
          <Text inherit lineClamp={2} textWrap="wrap">
            {what(entry)}
          </Text>
          <Text size="xs" c="dimmed" truncate>
            {isEdit(entry) && summary(entry)}
          </Text>
        </>
      ),
    },
    { id: 'who', header: t('who'), value: who, width: 140 },
    {
      id: 'when',
      header: t('when'),
      kind: 'instant',
      value: entry => entry.createdAt,
      width: 156,
      hideBelow: 520,
    },
    {
      id: 'changes',
      header: t('changes'),
      value: summary,
      hideBelow: Infinity,
    },
  ];
}
