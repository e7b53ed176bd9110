import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/text/Text';

interface StatProps {
  label: string;
  /** Null where there is none on record. */
  value: string | null;
}

export function Stat({ label, value }: StatProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Stack accessible style={styles.stat}>
      <Text variant="detail" color="muted">
        {label}
      </Text>
      <Text variant="heading" color={value ? 'text' : 'muted'}>
        {value ?? t('pay.hours.none')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, maxWidth: '100%' },
});
