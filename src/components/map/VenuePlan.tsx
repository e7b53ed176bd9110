import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VenueMapProps } from '../../device/map';
import { useMeasures } from '../../hooks/useMeasures';
import { space } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Text } from '../text/Text';
import { layOutPlan, type Size } from './plan-layout';
import { PlanDrawing } from './PlanDrawing';

/** A smaller ring has no room for its radius in figures. */
const MIN_LABELLED_RADIUS = 40;

/** What stands in a map's place where none can be drawn. */
export function VenuePlan(props: VenueMapProps): React.JSX.Element {
  const { colors } = useTheme();
  const measures = useMeasures();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const layout = layOutPlan(props, size);
  const { pin, ringRadius } = layout;
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.bar }]}
      // A hidden screen has no size, and keeps its drawing for when it returns.
      onLayout={({ nativeEvent: { layout: frame } }) =>
        frame.width > 0 && setSize({ width: frame.width, height: frame.height })
      }
    >
      {size.width > 0 && <PlanDrawing size={size} {...layout} />}
      {ringRadius >= MIN_LABELLED_RADIUS && (
        <Text
          centered
          variant="caption"
          maxFontSizeMultiplier={1}
          style={[
            styles.radius,
            {
              left: pin.x - ringRadius,
              width: 2 * ringRadius,
              top: pin.y + ringRadius - space.xl - space.xs,
            },
          ]}
        >
          {measures.distance(props.radiusM)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  radius: { position: 'absolute' },
});
