import type { ReactNode } from 'react';
import { RefreshButton } from '../buttons/RefreshButton';
import { ConnectionBanner } from '../feedback/ConnectionBanner';
import { ScreenHeader } from '../headers/ScreenHeader';
import { Screen } from './Screen';
import { Scroll } from './Scroll';

interface RecordScreenProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that shows one record of the cache, and can fetch it afresh. */
export function RecordScreen({
  title,
  footer,
  children,
}: RecordScreenProps): React.JSX.Element {
  return (
    <Screen
      header={
        <ScreenHeader title={title}>
          <RefreshButton />
        </ScreenHeader>
      }
      footer={footer}
    >
      <ConnectionBanner />
      <Scroll refreshable>{children}</Scroll>
    </Screen>
  );
}
