import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../../themes/metrics';

/** Lies over what has just appeared, so that the second tap of a double tap hits nothing. */
export function TapShield(): React.JSX.Element | null {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up ? (
    <View
      aria-hidden
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
    />
  ) : null;
}
