import type { ReactNode } from 'react';
import { Dialog } from '../../components/overlays/Dialog';
import { useOpenDialog } from '../../components/overlays/dialogs';

/** A function that shows a form in a dialog, which the form closes. */
export function useShowDialog(): (title: string, contents: ReactNode) => void {
  const openDialog = useOpenDialog();
  return (title, contents) =>
    openDialog(close => (
      <Dialog title={title} size="regular" onClose={close}>
        {contents}
      </Dialog>
    ));
}
