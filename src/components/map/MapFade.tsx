import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../themes/theme';

/** A gradient over a map, so that the header is readable and the bottom edge fades into the page. */
export function MapFade(): React.JSX.Element {
  const { page } = useTheme().colors;
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={page} stopOpacity={0.95} />
            <Stop offset={0.3} stopColor={page} stopOpacity={0.65} />
            <Stop offset={0.48} stopColor={page} stopOpacity={0} />
            <Stop offset={0.9} stopColor={page} stopOpacity={0} />
            <Stop offset={1} stopColor={page} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
