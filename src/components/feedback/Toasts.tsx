import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ToastContext } from '../../hooks/useToast';
import { radius, space, TIGHT_SCALE } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import { Row } from '../layout/Row';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const SHOWN_MS = 3000;
/** Clear of the tab bar's raised button, and of a screen's footer. */
const LIFT = 104;

interface ToastsProps {
  children: ReactNode;
}

export function Toasts({ children }: ToastsProps): React.JSX.Element {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [message, setMessage] = useState<string | null>(null);
  useAnnouncement(message);
  useEffect(() => {
    if (message) {
      const timer = setTimeout(() => setMessage(null), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message ? (
        <View style={[styles.place, { bottom: bottom + LIFT }]}>
          <Row
            role="status"
            style={[styles.toast, { backgroundColor: colors.text }]}
          >
            <Icon glyph={CircleCheck} size={18} color="page" />
            <Text
              variant="label"
              color="page"
              maxFontSizeMultiplier={TIGHT_SCALE}
            >
              {message}
            </Text>
          </Row>
        </View>
      ) : null}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
  },
});
