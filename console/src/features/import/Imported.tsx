import { dayOf, type ImportKind, type ImportReport } from '@callmark/contract';
import { Button, Group } from '@mantine/core';
import { Check } from 'lucide-react';
import { LinkButton } from '../../components/display/links';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';
import { useFormat } from '../../lib/format';
import { useT } from './locale';
import { useWording } from './wording';

interface ImportedProps {
  kind: ImportKind;
  report: ImportReport;
  onAgain: () => void;
}

export function Imported({
  kind,
  report,
  onAgain,
}: ImportedProps): React.JSX.Element {
  const t = useT();
  const { zone } = useFormat();
  const [made, also] = useWording().totals(kind, report);
  const [firstCall] = report.entries
    .filter(({ outcome }) => outcome === 'added' || outcome === 'updated')
    .flatMap(({ values }) => values.callTime ?? [])
    .sort();

  return (
    <Card role="status">
      <EmptyState
        icon={Check}
        title={`${t('done')}: ${made}`}
        action={
          <Group gap="xs" justify="center">
            <Button variant="default" onClick={onAgain}>
              {t('again')}
            </Button>
            {kind === 'talent' ? (
              <LinkButton to="/people">{t('talent.see')}</LinkButton>
            ) : (
              <LinkButton
                to="/schedule"
                search={{ from: firstCall && dayOf(firstCall, zone) }}
              >
                {t('shifts.see')}
              </LinkButton>
            )}
          </Group>
        }
      >
        {also}
      </EmptyState>
    </Card>
  );
}
