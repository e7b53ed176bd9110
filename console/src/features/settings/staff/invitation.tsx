import { LIMITS, type Staff } from '@callmark/contract';
import { Button, Text } from '@mantine/core';
import { CopyField } from '../../../components/display/CopyField';
import { Dialog } from '../../../components/overlays/Dialog';
import { useOpenDialog } from '../../../components/overlays/dialogs';
import { LayerFooter } from '../../../components/overlays/LayerFooter';
import { toastDone } from '../../../lib/toast';
import { useT } from './locale';

/** A function that says an invitation was mailed or, on a server with no mail, shows the link to pass on. */
export function useAnnounceInvitation(): (
  invited: Staff & { inviteCode?: string },
) => void {
  const t = useT();
  const openDialog = useOpenDialog();
  return ({ name, email, inviteCode: code }) => {
    if (!code) {
      toastDone(t('invited', { email }));
      return;
    }
    void openDialog(close => (
      <Dialog
        title={t('byHand.title', { name })}
        size="regular"
        onClose={close}
      >
        <Text c="dimmed">
          {t('byHand.body', { days: LIMITS.invitationDays })}
        </Text>
        <CopyField
          label={t('byHand.label')}
          value={`${document.baseURI}invitation#${new URLSearchParams({ email, code })}`}
        />
        <LayerFooter>
          <Button onClick={() => close()}>{t('common.done')}</Button>
        </LayerFooter>
      </Dialog>
    ));
  };
}
