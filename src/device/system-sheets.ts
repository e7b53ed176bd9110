import type { Subscribe } from './subscription';

/** The system's own windows over the app: the share sheet, the save dialog and the pickers. */
export interface SystemSheets {
  isOpen: () => boolean;
  onChange: Subscribe<void>;
  /** Counts a sheet as open until its answer comes. */
  track: <Answer>(answer: Promise<Answer>) => Promise<Answer>;
}

export function createSystemSheets(): SystemSheets {
  const listeners = new Set<() => void>();
  let open = 0;

  function count(change: number): void {
    open += change;
    listeners.forEach(listener => listener());
  }

  return {
    isOpen: () => open > 0,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    track(answer) {
      count(1);
      return answer.finally(() => count(-1));
    },
  };
}
