import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { type MediaSource, useMediaUri } from '../../hooks/useMediaUri';
import { radius } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { Icon } from '../text/Icon';
import { ImageViewer } from './ImageViewer';

interface StoredImageProps {
  source: MediaSource;
  label: string;
  /** Gives it its size. */
  style: StyleProp<ViewStyle>;
}

/** One of the person's own photos, which opens at full size. */
export function StoredImage({
  source,
  label,
  style,
}: StoredImageProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uri, failed } = useMediaUri(source);
  const [viewing, setViewing] = useState(false);
  const frame = [styles.frame, { backgroundColor: colors.mutedTint }, style];

  if (!uri) {
    return (
      <View
        accessible
        role="img"
        aria-label={failed ? t('common.photo.unavailable', { label }) : label}
        style={frame}
      >
        {failed ? (
          <Icon glyph={ImageOff} size={24} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.muted} />
        )}
      </View>
    );
  }
  return (
    <>
      <Tappable
        aria-label={t('common.photo.view', { label })}
        style={frame}
        onPress={() => setViewing(true)}
      >
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      </Tappable>
      {viewing && (
        <ImageViewer
          uri={uri}
          label={label}
          onClose={() => setViewing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
