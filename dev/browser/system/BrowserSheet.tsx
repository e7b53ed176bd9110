import { PREVIEW_PATHS } from '../addresses';
import { SystemDialog } from './SystemDialog';

interface BrowserSheetProps {
  url: string;
  /** With the query that came back, or null when the person gave up. */
  onClose: (reply: URLSearchParams | null) => void;
}

export function BrowserSheet({
  url,
  onClose,
}: BrowserSheetProps): React.JSX.Element {
  function closeIfReturned(frame: HTMLIFrameElement): void {
    // A page from another origin has no readable document.
    const address = frame.contentDocument?.location;
    if (address?.pathname === PREVIEW_PATHS.ssoReturn) {
      onClose(new URLSearchParams(address.search));
    }
  }

  return (
    <SystemDialog name="Browser" shape="page" onDismiss={() => onClose(null)}>
      <header>
        <button onClick={() => onClose(null)}>Cancel</button>
        <h2>{window.location.hostname}</h2>
      </header>
      <iframe
        title="Agency sign-in"
        src={url}
        onLoad={event => closeIfReturned(event.currentTarget)}
      />
    </SystemDialog>
  );
}
