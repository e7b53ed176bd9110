import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';

export function Loading(): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: space.xxl },
});
