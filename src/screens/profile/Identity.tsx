import { StyleSheet, View } from 'react-native';
import { Initials } from '../../components/badges/Initials';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/text/Text';
import { useSignedIn } from '../../hooks/useSignedIn';
import { radius, space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';

export function Identity(): React.JSX.Element {
  const { colors } = useTheme();
  const { agency, profile } = useSignedIn();
  return (
    <Stack gap="xs" style={styles.identity}>
      <View style={[styles.ring, { borderColor: colors.accentFill }]}>
        <Initials person={profile} size={88} />
      </View>
      <Text variant="title" centered>
        {`${profile.firstName} ${profile.lastName}`.trim()}
      </Text>
      <Text color="muted" centered>
        {agency.name}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  identity: { paddingBottom: space.sm },
  ring: {
    alignSelf: 'center',
    marginBottom: space.sm,
    padding: space.xs,
    borderWidth: 3,
    borderRadius: radius.pill,
  },
});
