import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useRef } from 'react';
import {
  RefreshControl,
  type ScrollView,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefresh } from '../../hooks/useRefresh';
import { space } from '../../themes/metrics';
import { RevealingScroll } from './RevealingScroll';
import { TopOnTabPress } from './TopOnTabPress';

interface ScrollProps {
  children: ReactNode;
  /** Pulling syncs. */
  refreshable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A screen's scrolling body. */
export function Scroll({
  children,
  refreshable,
  style,
}: ScrollProps): React.JSX.Element {
  const { bottom } = useSafeAreaInsets();
  const refresh = useRefresh();
  const inTab = use(BottomTabBarHeightContext) !== undefined;
  const scroller = useRef<ScrollView>(null);

  return (
    <RevealingScroll
      ref={scroller}
      refreshControl={refreshable ? <RefreshControl {...refresh} /> : undefined}
      style={[styles.content, { paddingBottom: bottom + space.xxl }, style]}
    >
      {children}
      {inTab && <TopOnTabPress scroller={scroller} />}
    </RevealingScroll>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
});
