import { useId } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../themes/theme';
import type { Size, Spot } from './plan-layout';

const PIN = 'M0 0C-4 -6 -13 -13 -13 -22a13 13 0 0 1 26 0C13 -13 4 -6 0 0Z';
const RIPPLE_GAP = 34;
const TICKS = 72;

function circle(radius: number): string {
  return `M${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

/** `count` even strokes, each pointing away from the middle. */
function spokes(count: number, from: number, to: number): string {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    const at = (radius: number): string =>
      `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
    return `M${at(from)}L${at(to)}`;
  }).join('');
}

function ripples(from: number, to: number): string {
  return Array.from({ length: (to - from) / RIPPLE_GAP }, (_, index) =>
    circle(from + index * RIPPLE_GAP),
  ).join('');
}

interface PlanDrawingProps {
  size: Size;
  pin: Spot;
  ringRadius: number;
  person: Spot | undefined;
}

/** A compass dial round the venue. The app has no street data to draw. */
export function PlanDrawing({
  size,
  pin,
  ringRadius,
  person,
}: PlanDrawingProps): React.JSX.Element {
  const { colors, dark } = useTheme();
  const glow = useId();
  const reach = Math.hypot(size.width, size.height);
  const dial = ringRadius + RIPPLE_GAP;
  return (
    <Svg {...size}>
      <Defs>
        <RadialGradient id={glow}>
          <Stop
            offset={0}
            stopColor={colors.accentFill}
            stopOpacity={dark ? 0.3 : 0.36}
          />
          <Stop offset={1} stopColor={colors.accentFill} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <G transform={`translate(${pin.x} ${pin.y})`}>
        <Circle r={reach / 2} fill={`url(#${glow})`} />
        <G fill="none" stroke={colors.accent}>
          <Path
            d={ripples(dial, reach) + spokes(12, dial, reach)}
            strokeOpacity={0.14}
          />
          <Path
            d={spokes(TICKS, dial - 5, dial) + spokes(12, dial - 11, dial)}
            strokeOpacity={0.45}
          />
        </G>
        <Circle
          r={ringRadius}
          fill={colors.accentFill}
          fillOpacity={0.18}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
      </G>
      {person && (
        <Path
          d={`M${pin.x} ${pin.y}L${person.x} ${person.y}`}
          stroke={colors.info}
          strokeWidth={2}
          strokeDasharray="1 6"
          strokeLinecap="round"
        />
      )}
      <G transform={`translate(${pin.x} ${pin.y})`}>
        <Ellipse rx={8} ry={3} fill={colors.onAccent} fillOpacity={0.35} />
        <Path d={PIN} fill={colors.accent} />
        <Circle cy={-22} r={5} fill={colors.page} />
      </G>
      {person && (
        <G transform={`translate(${person.x} ${person.y})`} fill={colors.info}>
          <Circle r={14} fillOpacity={0.25} />
          <Circle r={6} stroke={colors.page} strokeWidth={2} />
        </G>
      )}
    </Svg>
  );
}
