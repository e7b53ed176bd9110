import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Stack } from '../../components/layout/Stack';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';

interface NoRoomSheetProps {
  onClose: () => void;
}

/** Answers an invitation from a third agency. */
export function NoRoomSheet({ onClose }: NoRoomSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Sheet title={t('agencies.noRoomTitle')} onClose={onClose}>
      <Stack gap="lg">
        <Text color="muted">{t('agencies.noRoom')}</Text>
        <Button
          variant="secondary"
          label={t('common.done')}
          onPress={onClose}
        />
      </Stack>
    </Sheet>
  );
}
