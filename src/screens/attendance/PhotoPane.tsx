import { useIsFocused } from '@react-navigation/native';
import CameraIcon from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Tappable } from '../../components/buttons/Tappable';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { StoredImage } from '../../components/media/StoredImage';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useIsLocked } from '../../hooks/useIsLocked';
import { space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { PANE } from './pane';
import type { Viewfinder } from './useViewfinder';

interface PhotoPaneProps {
  viewfinder: Viewfinder;
  /** The camera may be mounted. */
  allowed: boolean;
  optional: boolean;
}

function Live({ viewfinder, allowed }: PhotoPaneProps): React.JSX.Element {
  const { t } = useTranslation();
  const { Camera } = useDevice();
  const locked = useIsLocked();
  const inView = useIsFocused() && !locked;
  const shoot = useAction(viewfinder.shoot);
  const { status, camera } = viewfinder;
  const broken = status === 'broken';
  return (
    <>
      {allowed && inView && !broken && <Camera {...camera} />}
      <View style={styles.middle}>
        {broken && (
          <Text role="alert" variant="detail" color="muted" centered>
            {t('attendance.photo.broken')}
          </Text>
        )}
      </View>
      <Notice message={shoot.error} />
      <Row style={styles.controls}>
        <IconButton
          icon={broken ? RotateCw : CameraIcon}
          fill="raised"
          ringed
          label={t(broken ? 'common.tryAgain' : 'attendance.photo.take')}
          disabled={status === 'starting'}
          busy={shoot.busy}
          onPress={broken ? viewfinder.start : shoot.run}
        />
        <IconButton
          icon={SwitchCamera}
          fill="raised"
          ringed
          label={t(`attendance.photo.leave.${camera.facing}`)}
          onPress={viewfinder.flip}
        />
      </Row>
    </>
  );
}

export function PhotoPane(props: PhotoPaneProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { photo, status, start, stop } = props.viewfinder;
  const look = [PANE, { backgroundColor: colors.card }];

  if (status === 'off') {
    return (
      <Tappable style={look} onPress={start}>
        <View style={styles.middle}>
          <Icon glyph={CameraIcon} size={32} color="accent" />
          <Text variant="label" centered>
            {t('attendance.photo.add')}
          </Text>
          <Text variant="detail" color="muted" centered>
            {t('common.optional')}
          </Text>
        </View>
      </Tappable>
    );
  }
  return (
    <View style={[look, styles.footed]}>
      {photo ? (
        <>
          <StoredImage
            source={photo}
            label={t('attendance.photo.yours')}
            style={StyleSheet.absoluteFill}
          />
          <Row style={styles.controls}>
            <Button
              small
              variant="secondary"
              label={t('attendance.photo.retake')}
              onPress={start}
            />
          </Row>
        </>
      ) : (
        <Live {...props} />
      )}
      {props.optional && (
        <View style={styles.corner}>
          <IconButton
            icon={X}
            fill="raised"
            ringed
            label={t('attendance.photo.remove')}
            onPress={stop}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footed: { justifyContent: 'flex-end' },
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
  },
  controls: {
    justifyContent: 'center',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
});
