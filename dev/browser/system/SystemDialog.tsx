import type { ReactNode, SyntheticEvent } from 'react';
import { createPortal } from 'react-dom';

interface SystemDialogProps {
  name: string;
  shape: 'alert' | 'sheet' | 'page';
  onDismiss: () => void;
  children: ReactNode;
}

function show(dialog: HTMLDialogElement): () => void {
  dialog.showModal();
  dialog.focus();
  return () => dialog.close();
}

/** React would carry these out of the portal, to the app's own controls. */
function keepInside(event: SyntheticEvent): void {
  event.stopPropagation();
}

export function SystemDialog({
  name,
  shape,
  onDismiss,
  children,
}: SystemDialogProps): React.JSX.Element {
  return createPortal(
    <dialog
      ref={show}
      className={`system ${shape}`}
      aria-label={name}
      tabIndex={-1}
      onCancel={() => onDismiss()}
      onClick={keepInside}
      onKeyDown={keepInside}
      onKeyUp={keepInside}
    >
      {children}
    </dialog>,
    document.body,
  );
}
