import { Button, type ButtonProps } from '@mantine/core';
import { useOpenDialog } from '../../../components/overlays/dialogs';
import { useReach } from '../run/reach';
import { useT } from './locale';
import { RecordPaidDialog } from './RecordPaidDialog';

export function RecordPaidButton({
  people,
  ...button
}: Pick<ButtonProps, 'loading' | 'variant'> & {
  people: Parameters<typeof RecordPaidDialog>[0]['people'];
}): React.JSX.Element {
  const t = useT();
  const open = useOpenDialog();
  const { period, includeEarlier } = useReach();
  return (
    <Button
      {...button}
      data-screen-only
      onClick={() =>
        open(close => (
          <RecordPaidDialog
            reach={{ ...period, includeEarlier }}
            people={people}
            onClose={close}
          />
        ))
      }
    >
      {t('record.action')}
    </Button>
  );
}
