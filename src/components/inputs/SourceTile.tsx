import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FileSource } from '../../hooks/useFilePicker';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Tappable } from '../buttons/Tappable';
import { type Glyph, Icon } from '../text/Icon';
import { Text } from '../text/Text';

const ICONS: Record<FileSource, Glyph> = {
  camera: Camera,
  library: Images,
  pdf: FileUp,
};

interface SourceTileProps {
  source: FileSource;
  /** The field's, since a form may ask for several photos. */
  label: string;
  faulty: boolean;
  /** One of three on a line, not of two. */
  narrow?: boolean;
  onPress: () => void;
}

export function SourceTile({
  source,
  label,
  faulty,
  narrow,
  onPress,
}: SourceTileProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t(`common.file.${source}`);
  return (
    <Tappable
      aria-label={`${name}: ${label}`}
      style={[
        styles.tile,
        narrow && styles.narrow,
        {
          backgroundColor: colors.field,
          borderColor: faulty ? colors.danger : colors.field,
        },
      ]}
      onPress={onPress}
    >
      <Icon glyph={ICONS[source]} size={24} color="accent" />
      <Text variant="label" centered>
        {name}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    minHeight: 92,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  narrow: { minWidth: '31%' },
});
