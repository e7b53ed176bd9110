import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsInBackground } from '../../hooks/useIsInBackground';
import { useIsLocked } from '../../hooks/useIsLocked';
import { selectUnlockEnabled } from '../../redux/selectors/session';
import { useTheme } from '../../themes/theme';
import { Mark } from '../badges/Mark';

/** Covers a window while the app is locked, and in the background, since the app decides whether to lock only on returning. */
export function BackgroundCover(): React.JSX.Element | null {
  const { colors } = useTheme();
  const locks = useAppSelector(selectUnlockEnabled);
  const locked = useIsLocked();
  const away = useIsInBackground();
  return locked || (away && locks) ? (
    <View
      testID="cover"
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        { backgroundColor: colors.page },
      ]}
    >
      <Mark size={112} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
