import { StyleSheet } from 'react-native';
import { space } from '../../themes/metrics';

export const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries(space).map(([name, gap]) => [name, { gap }]),
  ),
);
