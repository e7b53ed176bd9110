import { createContext, type ReactNode, useReducer } from 'react';
import { TapShield } from './TapShield';

export const OverlayClosedContext = createContext<() => void>(() => {});

interface ShieldBeneathProps {
  children: ReactNode;
}

/** Keeps the second tap of a double tap that closed a sheet from the screen beneath. */
export function ShieldBeneath({
  children,
}: ShieldBeneathProps): React.JSX.Element {
  const [closings, noteClosed] = useReducer((count: number) => count + 1, 0);
  return (
    <OverlayClosedContext value={noteClosed}>
      {children}
      {closings > 0 && <TapShield key={closings} />}
    </OverlayClosedContext>
  );
}
