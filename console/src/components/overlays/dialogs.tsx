import {
  createContext,
  Fragment,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';

/** Shows a dialog until it calls `close`, and resolves with what that was given. */
type OpenDialog = <Result = void>(
  render: (close: (result: Result) => void) => ReactNode,
) => Promise<Result>;

const DialogsContext = createContext<OpenDialog>(() =>
  Promise.reject(new Error('There is no DialogHost.')),
);

/** For a dialog that must outlive what opened it, as when its row leaves the list. */
export function useOpenDialog(): OpenDialog {
  return use(DialogsContext);
}

export function DialogHost({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  const [dialogs, setDialogs] = useState<{ id: string; node: ReactNode }[]>([]);
  const open = useCallback<OpenDialog>(
    render =>
      new Promise(resolve => {
        const id = crypto.randomUUID();
        const node = render(result => {
          setDialogs(shown => shown.filter(dialog => dialog.id !== id));
          resolve(result);
        });
        setDialogs(shown => [...shown, { id, node }]);
      }),
    [],
  );
  return (
    <DialogsContext value={open}>
      {children}
      {dialogs.map(({ id, node }) => (
        <Fragment key={id}>{node}</Fragment>
      ))}
    </DialogsContext>
  );
}
