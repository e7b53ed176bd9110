import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../../device/permissions';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import type { Permission } from '../../hooks/usePermission';
import { IconDisc } from '../badges/IconDisc';
import { Button } from '../buttons/Button';
import { Notice } from '../feedback/Notice';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import type { Glyph } from '../text/Icon';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';

const ICONS: Record<PermissionName, Glyph> = {
  location: MapPin,
  camera: Camera,
  notifications: Bell,
};

interface PermissionSheetProps {
  permission: Permission;
  /** Called with the sheet still open, so that iOS can present a picker over it. */
  onGranted?: () => void;
  onClose: () => void;
}

/** Says why before the system asks, and leads to settings after a refusal. */
export function PermissionSheet({
  permission: { name, status, request },
  onGranted,
  onClose,
}: PermissionSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { permissions, settings } = useDevice();
  const denied = status === 'denied';
  const stage = denied ? 'denied' : 'ask';
  const proceed = useAction(denied ? permissions.openSettings : request);
  // Apple refuses an explanation that can be dismissed before the system's prompt.
  const dismissible =
    settings.platform !== 'ios' || denied || Boolean(proceed.error);

  const granted = useEffectEvent(() => onGranted?.());
  useEffect(() => {
    if (status === 'granted') {
      granted();
    }
  }, [status]);

  return (
    <Sheet
      title={t(`permissions.${name}.${stage}.title`)}
      onClose={dismissible ? onClose : null}
    >
      <Stack gap="lg">
        <Row top gap="lg">
          <IconDisc icon={ICONS[name]} tone={denied ? 'warning' : 'accent'} />
          <Text color="muted" grow>
            {t(`permissions.${name}.${stage}.message`)}
          </Text>
        </Row>
        <Notice message={proceed.error} />
        <Stack gap="sm">
          <Button
            label={t(denied ? 'common.openSettings' : 'common.continue')}
            busy={proceed.busy}
            onPress={proceed.run}
          />
          {dismissible && (
            <Button
              variant="secondary"
              label={t('common.notNow')}
              onPress={onClose}
            />
          )}
        </Stack>
      </Stack>
    </Sheet>
  );
}
