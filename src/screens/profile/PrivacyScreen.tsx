import Bug from 'lucide-react-native/icons/bug';
import Building from 'lucide-react-native/icons/building';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/badges/IconDisc';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useSignedIn } from '../../hooks/useSignedIn';
import { ErasureTerms } from './ErasureTerms';

const TOPICS = [
  { name: 'location', icon: MapPin },
  { name: 'photos', icon: Camera },
  { name: 'agency', icon: Building },
  { name: 'phone', icon: Smartphone },
  { name: 'crashes', icon: Bug },
  { name: 'erasure', icon: UserX },
] as const;

export function PrivacyScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { agency } = useSignedIn();
  const { permissions } = useDevice();
  const openSettings = useAction(permissions.openSettings);
  return (
    <Screen header={<ScreenHeader title={t('profile.privacy.title')} />}>
      <Scroll>
        <Stack gap="xl">
          {TOPICS.map(({ name, icon }) => (
            <Row key={name} top gap="lg">
              <IconDisc icon={icon} tone="accent" />
              <Stack grow gap="md">
                <Stack gap="xs">
                  <Text role="heading" aria-level={2} variant="strong">
                    {t(`profile.privacy.${name}.title`)}
                  </Text>
                  <Text variant="detail" color="muted">
                    {t(`profile.privacy.${name}.message`, {
                      agency: agency.name,
                    })}
                  </Text>
                </Stack>
                {name === 'erasure' && <ErasureTerms />}
              </Stack>
            </Row>
          ))}
          <Notice message={openSettings.error} />
          <Button
            variant="secondary"
            label={t('profile.privacy.permissions')}
            onPress={openSettings.run}
          />
        </Stack>
      </Scroll>
    </Screen>
  );
}
