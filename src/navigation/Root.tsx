import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../hooks/useAppSelector';
import { ConcealedContext } from '../hooks/useConcealed';
import { useDevice } from '../hooks/useDevice';
import { selectProfile, selectSessionStatus } from '../redux/selectors/session';
import { useTheme } from '../themes/theme';
import { SignedInStack } from './SignedInStack';

/** Behind the lock the app stays mounted but undrawn, so what was being typed is kept. */
export function Root(): React.JSX.Element {
  const { colors } = useTheme();
  const { hideSplash } = useDevice();
  const status = useAppSelector(selectSessionStatus);
  const userId = useAppSelector(state => selectProfile(state)?.id);
  const started = status !== 'starting';
  const locked = status === 'locked';

  useEffect(() => {
    if (started) {
      hideSplash();
    }
  }, [started, hideSplash]);

  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.page }]}>
      {(locked || status === 'signed_in') && (
        <View style={locked ? styles.concealed : styles.fill}>
          <ConcealedContext value={locked}>
            <SignedInStack key={userId} />
          </ConcealedContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  concealed: { display: 'none' },
});
