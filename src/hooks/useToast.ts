import { createContext, use } from 'react';

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast>(() => {});

/** For a brief word that something worked. A failure belongs on the screen, in a `Notice`. */
export function useToast(): ShowToast {
  return use(ToastContext);
}
