import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ContactAgency } from '../../components/buttons/ContactAgency';
import { OnlineButton } from '../../components/buttons/OnlineButton';
import { Stack } from '../../components/layout/Stack';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useToast } from '../../hooks/useToast';
import { ErasureTerms } from './ErasureTerms';
import { SignOutChoice } from './SignOutChoice';

interface DeletionSheetProps {
  onClose: () => void;
}

/** One sheet for both steps: iOS cannot present a second while the first is closing. */
export function DeletionSheet({
  onClose,
}: DeletionSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { account } = useServices();
  const { agency, profile } = useSignedIn();
  const request = useAction(account.requestDeletion);
  const toast = useToast();
  const withdraw = useAction(async () => {
    await account.withdrawDeletionRequest();
    onClose();
    toast(t('profile.deletion.withdrawn'));
  });

  return profile.deletionRequestedAt ? (
    <Sheet title={t('profile.deletion.doneTitle')} onClose={onClose}>
      <SignOutChoice
        message={t('profile.deletion.doneMessage', { agency: agency.name })}
        onClose={onClose}
      >
        <OnlineButton
          variant="tinted"
          label={t('profile.deletion.withdraw')}
          action={withdraw}
        />
      </SignOutChoice>
      <ContactAgency />
    </Sheet>
  ) : (
    <Sheet title={t('profile.deletion.askTitle')} onClose={onClose}>
      <Stack gap="lg">
        <Text>{t('profile.deletion.askMessage', { agency: agency.name })}</Text>
        <ErasureTerms />
        <Stack gap="sm">
          <OnlineButton
            variant="danger"
            label={t('profile.deletion.confirm')}
            action={request}
          />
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
