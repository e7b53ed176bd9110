import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Figure } from '../../../redux/selectors/pay-check';
import type { Palette } from '../../../themes/palettes';
import { useTheme } from '../../../themes/theme';

const PITCH = 6;
const CORNER = 4;

function repeat(length: number, draw: (offset: number) => string): string {
  return Array.from({ length: Math.ceil(length / PITCH) }, (_, index) =>
    draw((index + 0.5) * PITCH),
  ).join('');
}

const LOOKS: Record<Figure, Record<'ink' | 'ground', keyof Palette>> = {
  booked: { ink: 'muted', ground: 'card' },
  unpaid: { ink: 'warning', ground: 'warningTint' },
  pending: { ink: 'info', ground: 'infoTint' },
  paid: { ink: 'accent', ground: 'accentFill' },
};

interface SwatchProps {
  figure: Figure;
  width?: number;
  height?: number;
}

/** A figure's pattern, from booked to paid: outline, dots, stripes, solid. */
export function Swatch({
  figure,
  width = 2 * PITCH,
  height = 6 * PITCH,
}: SwatchProps): React.JSX.Element {
  const { colors } = useTheme();
  const ink = colors[LOOKS[figure].ink];
  return (
    <View
      aria-hidden
      style={[styles.swatch, { backgroundColor: colors[LOOKS[figure].ground] }]}
    >
      <Svg width={width} height={height}>
        {figure === 'pending' && (
          <Path
            d={repeat(width + height, x => `M${x} 0l${-height} ${height}`)}
            stroke={ink}
            strokeWidth={1.75}
          />
        )}
        {figure === 'unpaid' && (
          <Path
            d={repeat(height, y => repeat(width, x => `M${x} ${y}h0.1`))}
            stroke={ink}
            strokeWidth={2}
            strokeLinecap="round"
          />
        )}
        <Rect
          x={0.5}
          y={0.5}
          width={width - 1}
          height={height - 1}
          rx={CORNER - 0.5}
          fill="none"
          stroke={ink}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { borderRadius: CORNER, overflow: 'hidden' },
});
