import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { UnsentWarning } from '../../components/feedback/UnsentWarning';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useServices } from '../../hooks/useServices';
import { selectUnsentCount } from '../../redux/selectors/outbox';

interface SignOutChoiceProps {
  message: string;
  onClose: () => void;
  /** Another action, offered first. */
  children?: ReactNode;
}

/** The body of a sheet that offers to sign out, warning of any work that has not been sent. */
export function SignOutChoice({
  message,
  onClose,
  children,
}: SignOutChoiceProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useServices();
  const unsent = useAppSelector(selectUnsentCount);
  return (
    <Stack gap="lg">
      <Text color="muted">{message}</Text>
      <UnsentWarning />
      <Stack gap="sm">
        {children}
        {unsent > 0 && (
          <Button
            label={t('profile.signOut.review')}
            onPress={() => {
              onClose();
              navigation.navigate('Outbox');
            }}
          />
        )}
        <Button
          variant="danger"
          label={t(
            unsent > 0 ? 'profile.signOut.anyway' : 'profile.signOut.title',
          )}
          onPress={session.signOut}
        />
        <Button
          variant="secondary"
          label={t('profile.signOut.stay')}
          onPress={onClose}
        />
      </Stack>
    </Stack>
  );
}
