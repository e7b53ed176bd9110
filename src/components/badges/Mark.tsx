import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

interface MarkProps {
  size: number;
}

/** The same drawing as assets/mark.svg. */
export function Mark({ size }: MarkProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 64 64"
        fill="none"
        stroke={colors.accentFill}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M42.5 12.7A22 22 0 1 0 53.5 36.6" />
        <Path d="M22.5 31.5L31 40L54 17" />
      </Svg>
    </View>
  );
}
