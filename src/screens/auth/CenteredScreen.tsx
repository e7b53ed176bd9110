import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/layout/Screen';
import { Scroll } from '../../components/layout/Scroll';
import { Stack } from '../../components/layout/Stack';
import { space } from '../../themes/metrics';

interface CenteredScreenProps {
  /** Small buttons, at the top. */
  bar?: ReactNode;
  children: ReactNode;
  /** At the foot, but scrolling with the rest, so that the keyboard and large text leave room. */
  actions: ReactNode;
}

/** A screen with no header. */
export function CenteredScreen({
  bar,
  children,
  actions,
}: CenteredScreenProps): React.JSX.Element {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Screen header={<View style={{ paddingTop: top }}>{bar}</View>}>
      <Scroll style={[styles.page, { paddingBottom: bottom + space.md }]}>
        <Stack gap="xl" style={styles.middle}>
          {children}
        </Stack>
        <Stack gap="xs">{actions}</Stack>
      </Scroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
  },
  middle: { flexGrow: 1, justifyContent: 'center' },
});
