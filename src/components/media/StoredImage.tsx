import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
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
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { ImageViewer } from './ImageViewer';

interface StoredImageProps {
  source: MediaSource;
  label: string;
  /** Sets its size. */
  style: StyleProp<ViewStyle>;
  /** There is room to say why it is missing, and to show that it opens. */
  large?: boolean;
}

/** One of the person's own photos, which opens at full size. */
export function StoredImage({
  source,
  label,
  style,
  large,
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
        {failed && large && (
          <Text
            variant="detail"
            color="muted"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.why}
          >
            {t('common.photo.later')}
          </Text>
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
        {large && (
          <View style={[styles.expand, { backgroundColor: colors.control }]}>
            <Icon glyph={Maximize2} size={16} color="text" />
          </View>
        )}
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
  why: { paddingTop: space.sm, paddingHorizontal: space.xl },
  expand: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    padding: space.sm,
    borderRadius: radius.pill,
  },
});
