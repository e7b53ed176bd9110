import { Fragment, type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { BackgroundCover } from '../components/layout/BackgroundCover';
import { Deferred } from '../components/layout/Deferred';
import { ShieldBeneath } from '../components/sheets/ShieldBeneath';
import { useAppSelector } from '../hooks/useAppSelector';
import { useDevice } from '../hooks/useDevice';
import { selectHasOtherAgency, selectSlot } from '../redux/selectors/agencies';
import {
  selectEndedSession,
  selectProfile,
  selectSessionStatus,
  selectUnlockNeedsPassword,
  selectUnlockOffered,
} from '../redux/selectors/session';
import { NoRoomSheet } from '../screens/agencies/NoRoomSheet';
import { ClosedScreen } from '../screens/auth/ClosedScreen';
import { LockScreen } from '../screens/auth/LockScreen';
import { NotInvitedScreen } from '../screens/auth/NotInvitedScreen';
import { RecoveryScreen } from '../screens/auth/RecoveryScreen';
import { UnlockOfferScreen } from '../screens/auth/UnlockOfferScreen';
import { useTheme } from '../themes/theme';
import { HiddenWhileLocked } from './HiddenWhileLocked';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';
import { useInvitationLink } from './useInvitationLink';

interface SessionGateProps {
  children: ReactNode;
}

/** The session alone decides which of these shows: nothing navigates between them. */
function SessionGate({ children }: SessionGateProps): React.JSX.Element {
  const { hideSplash } = useDevice();
  const status = useAppSelector(selectSessionStatus);
  const needsPassword = useAppSelector(selectUnlockNeedsPassword);
  const offered = useAppSelector(selectUnlockOffered);
  const userId = useAppSelector(state => selectProfile(state)?.id);
  const ended = useAppSelector(selectEndedSession);
  const slot = useAppSelector(selectSlot);
  const hasOther = useAppSelector(selectHasOtherAgency);
  const [invitation, dropInvitation] = useInvitationLink();
  const started = status !== 'starting';
  const locked = status === 'locked';
  const signedIn = status === 'signed_in';

  useEffect(() => {
    if (started) {
      hideSplash();
    }
  }, [started, hideSplash]);

  return (
    <Fragment key={slot}>
      {(signedIn || locked) && (
        <HiddenWhileLocked key={userId} locked={locked || offered}>
          {children}
        </HiddenWhileLocked>
      )}
      {signedIn && <BackgroundCover />}
      {signedIn && offered && <UnlockOfferScreen />}
      {locked && !needsPassword && <LockScreen />}
      {(status === 'signed_out' || needsPassword) && (
        <SignedOutStack
          invitation={locked ? null : invitation}
          onInvitationOpened={dropInvitation}
        />
      )}
      {status === 'not_invited' && <NotInvitedScreen />}
      {status === 'closed' && ended && <ClosedScreen ended={ended} />}
      {signedIn && invitation && hasOther && (
        <NoRoomSheet onClose={dropInvitation} />
      )}
    </Fragment>
  );
}

/** The services live above this, so the outbox keeps sending through a crash. */
export function Root(): React.JSX.Element {
  const { colors } = useTheme();
  const { crashReports } = useDevice();
  // The system keeps returning the link that launched the app. Following it twice would open it for the next person, or repeat a crash.
  const [linkUsed, setLinkUsed] = useState(false);
  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.page }]}>
      <ErrorBoundary
        FallbackComponent={RecoveryScreen}
        onError={error => {
          crashReports.report(error);
          setLinkUsed(true);
        }}
      >
        <ShieldBeneath>
          <SessionGate>
            <Deferred>
              <SignedInStack
                startsAtHome={linkUsed}
                onReady={() => setLinkUsed(true)}
              />
            </Deferred>
          </SessionGate>
        </ShieldBeneath>
      </ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
