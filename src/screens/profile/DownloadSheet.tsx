import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Stack } from '../../components/layout/Stack';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ArchiveProgress } from '../../services/commands/data-archive';

interface DownloadSheetProps {
  onClose: () => void;
}

/** Closing it gives up the download. */
export function DownloadSheet({
  onClose,
}: DownloadSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { account } = useServices();
  const toast = useToast();
  const [progress, setProgress] = useState<ArchiveProgress>();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const download = useAction(async () => {
    running.current = new AbortController();
    const saved = await account
      .exportData({ signal: running.current.signal, onProgress: setProgress })
      .finally(() => setProgress(undefined));
    if (saved) {
      onClose();
      toast(t('profile.download.saved'));
    }
  });
  return (
    <Sheet title={t('profile.download.title')} onClose={onClose}>
      <Stack gap="lg">
        <Text color="muted">{t('profile.download.message')}</Text>
        {progress && progress.total > 1 && (
          <Stack gap="sm">
            <Text variant="detail">
              {t('common.file.fetched', { ...progress })}
            </Text>
            <ProgressBar share={progress.done / progress.total} />
          </Stack>
        )}
        <Stack gap="sm">
          <OnlineButton label={t('profile.download.save')} action={download} />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onClose}
          />
        </Stack>
      </Stack>
    </Sheet>
  );
}
