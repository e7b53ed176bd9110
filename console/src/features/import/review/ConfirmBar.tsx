import { Button, Group, SegmentedControl, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from '../import.module.css';
import { useT } from '../locale';
import type { Review } from '../use-import';
import { useWording } from '../wording';

interface ConfirmBarProps extends Review {
  /** Shown in place of the totals. */
  progress: ReactNode;
  /** The report is of the options as they are now. */
  isChecked: boolean;
  isSaving: boolean;
  onConfirm: () => void;
}

export function ConfirmBar(props: ConfirmBarProps): React.JSX.Element {
  const {
    kind,
    report,
    options,
    change,
    progress,
    isChecked,
    isSaving,
    onConfirm,
  } = props;
  const t = useT();
  const { faultCount, invited } = report;
  const [made, also] = useWording().totals(kind, {
    ...report,
    invited: options.inviteLater ? 0 : invited,
  });

  return (
    <Group gap="sm">
      <div className={classes.totals}>
        {progress || (
          <div role="status">
            <Text fw={600}>
              {faultCount > 0 ? t('faults.title', { count: faultCount }) : made}
            </Text>
            <Text size="sm" c="dimmed">
              {faultCount === 0 && also}
            </Text>
          </div>
        )}
      </div>
      {invited > 0 && (
        <SegmentedControl
          aria-label={t('invitations.label')}
          readOnly={isSaving}
          data={(['later', 'now'] as const).map(value => ({
            value,
            label: t(`invitations.${value}`),
          }))}
          value={options.inviteLater ? 'later' : 'now'}
          onChange={value => change({ inviteLater: value === 'later' })}
        />
      )}
      <Button
        loading={isSaving}
        disabled={
          !isChecked || faultCount > 0 || report.added + report.updated === 0
        }
        onClick={onConfirm}
      >
        {t('confirm')}
      </Button>
    </Group>
  );
}
