import type { ViewStyle } from 'react-native';
import { radius } from '../../themes/metrics';

/** The position and the photo sit side by side as equals. */
export const PANE: ViewStyle = {
  flexGrow: 1,
  flexBasis: 132,
  minHeight: 188,
  borderRadius: radius.card,
  overflow: 'hidden',
};
