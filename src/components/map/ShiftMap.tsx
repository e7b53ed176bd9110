import { checkInRadiusOf, type Shift, venueOf } from '@callmark/contract';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { VenueMapProps } from '../../device/map';
import { useDevice } from '../../hooks/useDevice';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useTheme } from '../../themes/theme';
import { VenuePlan } from './VenuePlan';

interface ShiftMapProps extends Pick<VenueMapProps, 'you' | 'covered'> {
  shift: Shift;
  /** Sets its size. */
  style: StyleProp<ViewStyle>;
}

/** The venue and its check-in radius, on the phone's map or else on a drawn plan. */
export function ShiftMap({
  shift,
  style,
  ...view
}: ShiftMapProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { agency } = useSignedIn();
  const Drawing = useDevice().VenueMap ?? VenuePlan;
  // While the app is locked, Android gives every view a size of zero, which crashes Google's map.
  if (useIsLocked()) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('shifts.mapOf', { venue: shift.venueName })}
      style={[styles.frame, style]}
    >
      <Drawing
        {...view}
        venue={venueOf(shift)}
        radiusM={checkInRadiusOf(shift, agency)}
        dark={dark}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
