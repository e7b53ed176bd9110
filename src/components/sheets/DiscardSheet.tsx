import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

type DiscardSheetProps = Pick<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'onClose' | 'children'
>;

export function DiscardSheet(sheet: DiscardSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      danger
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...sheet}
    />
  );
}
