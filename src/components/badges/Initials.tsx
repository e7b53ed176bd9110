import type { Profile } from '@callmark/contract';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Text } from '../text/Text';

interface InitialsProps {
  person: Pick<Profile, 'firstName' | 'lastName'>;
  size: number;
}

export function Initials({ person, size }: InitialsProps): React.JSX.Element {
  const { colors } = useTheme();
  const letters = [person.firstName, person.lastName].map(
    name => Array.from(name)[0] ?? '',
  );
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors.control },
      ]}
    >
      <Text
        variant="strong"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {letters.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
