import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';

interface DeferredProps {
  children: ReactNode;
}

/**
 * Mounts its children after what surrounds it is on the screen, in a render that gives way to taps.
 * If what that render read from the store changes meanwhile, React repeats it in one go.
 * So a part that a first sync changes has its own `Deferred`, apart from a large tree.
 */
export function Deferred({ children }: DeferredProps): ReactNode {
  // `useDeferredValue` would mount nested ones all in the same render.
  const [due, setDue] = useState(false);
  useEffect(() => startTransition(() => setDue(true)), []);
  return due ? children : <View aria-busy />;
}
