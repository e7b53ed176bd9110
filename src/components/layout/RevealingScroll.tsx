import {
  createContext,
  type ReactNode,
  type RefObject,
  useCallback,
  useRef,
} from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { space } from '../../themes/metrics';

/** A field calls this when it gains an error. Of those that call together, the topmost is scrolled to. */
export const RevealContext = createContext<(field: View) => void>(() => {});

const TOGETHER_MS = 100;

interface RevealingScrollProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  /** Of the content. */
  style: StyleProp<ViewStyle>;
  ref?: RefObject<ScrollView | null>;
}

/** Scrolls, and brings into view a field that has an error. */
export function RevealingScroll({
  children,
  refreshControl,
  style,
  ref,
}: RevealingScrollProps): React.JSX.Element {
  const animated = !useReducedMotion();
  const ownRef = useRef<ScrollView>(null);
  const scroller = ref ?? ownRef;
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
    [animated, scroller],
  );

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      refreshControl={refreshControl}
    >
      <View ref={content} collapsable={false} style={[styles.fill, style]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
