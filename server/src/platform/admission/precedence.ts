/** So that a rush of check-ins, or a slow disk, slows other work and never stops it. */
const MAX_WAIT_MS = 30;

export interface Precedence {
  take: <Result>(work: () => Promise<Result>) => Promise<Result>;
  /** Resolves once no work has precedence. */
  over: () => Promise<void>;
}

export function createPrecedence(): Precedence {
  const waiting = new Set<() => void>();
  let holders = 0;
  return {
    async take(work) {
      holders++;
      try {
        return await work();
      } finally {
        if (--holders === 0) {
          waiting.forEach(goOn => goOn());
        }
      }
    },
    async over() {
      if (holders > 0) {
        await new Promise<void>(resolve => {
          const deadline = setTimeout(goOn, MAX_WAIT_MS);
          function goOn(): void {
            clearTimeout(deadline);
            waiting.delete(goOn);
            resolve();
          }
          waiting.add(goOn);
        });
      }
    },
  };
}
