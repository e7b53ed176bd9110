import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from '../components/feedback/ErrorState';
import { DialogHost } from '../components/overlays/dialogs';
import { AuthenticatorRequiredPage } from '../features/sign-in/AuthenticatorRequiredPage';
import { SessionEndedDialog } from '../features/sign-in/SessionEndedDialog';
import { SignInPage } from '../features/sign-in/SignInPage';
import { useChanges } from '../lib/changes';
import { SessionContext, sessionQuery } from '../lib/session';
import { Frame } from './Frame';

/** Shows sign-in in place of any page, so that a link still leads to its page afterwards. */
export function SessionGate(): ReactNode {
  const { data: session, error, refetch } = useQuery(sessionQuery);
  const { isConnected } = useChanges(
    Boolean(session && !session.hasEnded && !session.mustAddAuthenticator),
  );

  if (session === undefined) {
    return (
      error && (
        <main>
          <ErrorState error={error} onRetry={refetch} />
        </main>
      )
    );
  }
  if (session === null) {
    return <SignInPage />;
  }
  return (
    <SessionContext value={session}>
      <DialogHost>
        {session.mustAddAuthenticator ? (
          <AuthenticatorRequiredPage />
        ) : (
          <Frame isConnected={isConnected} isInert={session.hasEnded} />
        )}
      </DialogHost>
      {session.hasEnded && <SessionEndedDialog />}
    </SessionContext>
  );
}
