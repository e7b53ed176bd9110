import type { ReactNode } from 'react';
import { RefreshButton } from '../buttons/RefreshButton';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { ScreenHeader } from '../headers/ScreenHeader';
import { Screen } from './Screen';

export interface SyncedScreenProps {
  title: string;
  tab?: boolean;
  /** An icon button, before Refresh. */
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen drawn from the cache, which says when that is stale and can fetch it afresh. */
export function SyncedScreen({
  title,
  tab,
  action,
  footer,
  children,
}: SyncedScreenProps): React.JSX.Element {
  return (
    <Screen
      header={
        <ScreenHeader title={title} tab={tab}>
          {action}
          <RefreshButton />
        </ScreenHeader>
      }
      footer={footer}
    >
      <ConnectionBanner />
      {children}
    </Screen>
  );
}
