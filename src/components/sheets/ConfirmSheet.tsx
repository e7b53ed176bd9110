import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The sheet closes when this succeeds, and says why when it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
  /** A safer action, offered above the confirming one. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack gap="lg">
        <Text color="muted">{message}</Text>
        <Notice message={confirm.error} />
        <Stack gap="sm">
          {children}
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={confirm.busy}
            onPress={confirm.run}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
        </Stack>
      </Stack>
    </Sheet>
  );
}
