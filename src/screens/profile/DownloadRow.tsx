import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/list-items/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

export function DownloadRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { account } = useServices();
  const toast = useToast();
  const [open, setOpen] = useState(false);
  const download = useAction(async () => {
    if (await account.exportData()) {
      setOpen(false);
      toast(t('profile.download.saved'));
    }
  });
  const title = t('profile.download.title');

  function close(): void {
    setOpen(false);
    download.reset();
  }

  return (
    <>
      <ListRow icon={Download} title={title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={close}>
          <Stack gap="lg">
            <Text color="muted">{t('profile.download.message')}</Text>
            <OnlineButton
              label={t('profile.download.save')}
              action={download}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
