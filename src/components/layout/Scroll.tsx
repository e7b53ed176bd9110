import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, type ReactNode, use, useCallback, useRef } from 'react';
import {
  RefreshControl,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useRefresh } from '../../hooks/useRefresh';
import { space } from '../../themes/metrics';
import { TopOnTabPress } from './TopOnTabPress';

/** A field calls this when it gains an error. Of those that call together, the topmost is scrolled to. */
export const RevealContext = createContext<(field: View) => void>(() => {});

const TOGETHER_MS = 100;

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
  const animated = !useReducedMotion();
  const inTab = use(BottomTabBarHeightContext) !== undefined;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const revealed = useRef({ y: 0, at: 0 });

  const reveal = useCallback(
    (field: View) => {
      if (!content.current) {
        return;
      }
      field.measureLayout(content.current, (_x, y) => {
        const at = Date.now();
        if (at - revealed.current.at > TOGETHER_MS || y < revealed.current.y) {
          revealed.current = { y, at };
          scroller.current?.scrollTo({
            y: Math.max(0, y - space.lg),
            animated,
          });
        }
      });
    },
    [animated],
  );

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      refreshControl={refreshable ? <RefreshControl {...refresh} /> : undefined}
    >
      <View
        ref={content}
        collapsable={false}
        style={[
          styles.fill,
          styles.content,
          { paddingBottom: bottom + space.xxl },
          style,
        ]}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
      {inTab && <TopOnTabPress scroller={scroller} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.sm },
});
