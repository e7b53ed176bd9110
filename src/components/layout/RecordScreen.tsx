import { Scroll } from './Scroll';
import { SyncedScreen, type SyncedScreenProps } from './SyncedScreen';

/** A screen that shows one record of the cache. */
export function RecordScreen({
  children,
  ...screen
}: SyncedScreenProps): React.JSX.Element {
  return (
    <SyncedScreen {...screen}>
      <Scroll refreshable>{children}</Scroll>
    </SyncedScreen>
  );
}
