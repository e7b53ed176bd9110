import { Button, List } from '@mantine/core';
import { Notice } from '../feedback/Notice';
import { useT } from '../locale';
import { Dialog } from '../overlays/Dialog';
import { LayerFooter } from '../overlays/LayerFooter';

interface BulkReportProps {
  /** What did succeed, if anything. */
  done: string | undefined;
  leftOut: { name: string; reason: string }[];
  onClose: () => void;
}

/** Each row that a bulk action left out, under the reason. */
export function BulkReport({
  done,
  leftOut,
  onClose,
}: BulkReportProps): React.JSX.Element {
  const t = useT();
  const reasons = [...new Set(leftOut.map(({ reason }) => reason))];
  return (
    <Dialog
      title={t('bulk.leftOut', { count: leftOut.length })}
      size="regular"
      onClose={onClose}
    >
      {done && <Notice tone="accent" title={done} />}
      {reasons.map(reason => (
        <Notice key={reason} tone="warning" title={reason}>
          <List size="sm" mt={4} spacing={2}>
            {leftOut
              .filter(row => row.reason === reason)
              .map(({ name }, index) => (
                <List.Item key={index}>{name}</List.Item>
              ))}
          </List>
        </Notice>
      ))}
      <LayerFooter>
        <Button data-autofocus onClick={() => onClose()}>
          {t('common.done')}
        </Button>
      </LayerFooter>
    </Dialog>
  );
}
