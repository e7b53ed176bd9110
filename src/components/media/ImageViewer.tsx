import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { Animated, Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../themes/metrics';
import { IconButton } from '../buttons/IconButton';
import { Overlay } from '../layout/Overlay';
import { Row } from '../layout/Row';
import { useZoom } from './useZoom';

interface ImageViewerProps {
  uri: string;
  label: string;
  onClose: () => void;
}

export function ImageViewer({
  uri,
  label,
  onClose,
}: ImageViewerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const zoom = useZoom();
  return (
    <Overlay label={label} ground="page" onClose={onClose}>
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, zoom.style]}>
            <Image
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row style={[styles.controls, { top: top + space.sm }]}>
        <IconButton
          icon={ZoomIn}
          fill="control"
          label={t('common.photo.zoom')}
          onPress={zoom.toggle}
        />
        <IconButton
          icon={X}
          fill="control"
          label={t('common.close')}
          onPress={onClose}
        />
      </Row>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', right: space.lg },
});
