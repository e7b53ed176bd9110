import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/useEntrance';
import { MAX_SCALE, radius, space } from '../../themes/metrics';
import { MaxScaleContext } from '../../themes/text-scaling';
import { useTheme } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Overlay } from '../layout/Overlay';
import { RevealingScroll } from '../layout/RevealingScroll';
import { Text } from '../text/Text';
import { TapShield } from './TapShield';

const DRAG_TO_CLOSE = 80;

interface SheetProps {
  /** A sheet whose buttons change must change this too, which guards them against a double tap. */
  title: string;
  /** Null for a sheet that only its own buttons close. */
  onClose: (() => void) | null;
  children: ReactNode;
}

function Panel({ title, onClose, children }: SheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const offset = useEntrance(DRAG_TO_CLOSE);
  // Android measures the keyboard only in the activity's window, and a sheet has
  // its own. So the sheet rises to the top, with room to scroll clear of any keyboard.
  const [raised, setRaised] = useState(false);
  const { height } = useWindowDimensions();
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetY: space.sm,
    onUpdate: ({ translationY }) => offset.setValue(Math.max(0, translationY)),
    onDeactivate({ translationY }) {
      offset.setValue(0);
      if (translationY > DRAG_TO_CLOSE) {
        onClose?.();
      }
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={() => onClose?.()}
      onFocus={() => setRaised(Platform.OS === 'android')}
      style={[
        styles.panel,
        raised && styles.raised,
        {
          marginTop: top + space.sm,
          backgroundColor: colors.raised,
          transform: [{ translateY: offset }],
        },
      ]}
    >
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={styles.header}>
          <Text role="heading" variant="title" grow style={styles.title}>
            {title}
          </Text>
          {onClose && (
            <IconButton
              icon={X}
              color="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          )}
        </View>
      </GestureDetector>
      <RevealingScroll
        // Each step of a sheet starts at its top.
        key={title}
        style={[
          styles.body,
          { paddingBottom: raised ? height / 2 : bottom + space.lg },
        ]}
      >
        {children}
      </RevealingScroll>
    </Animated.View>
  );
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet(props: SheetProps): React.JSX.Element {
  const close = (): void => props.onClose?.();
  return (
    <Overlay label={props.title} ground="scrim" onClose={close}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={close}
        />
        {/* It may have been opened from a footer. */}
        <MaxScaleContext value={MAX_SCALE}>
          <Panel {...props} />
        </MaxScaleContext>
        <TapShield key={props.title} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  raised: { flexGrow: 1 },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: space.sm,
    paddingTop: space.md,
    paddingLeft: space.lg,
  },
  title: { paddingVertical: space.sm },
  body: { gap: space.md, paddingHorizontal: space.lg },
});
