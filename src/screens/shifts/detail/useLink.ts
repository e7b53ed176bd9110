import { useState } from 'react';

interface Link {
  /** `failure` is what to say when nothing on the phone takes the link. */
  follow: (opening: Promise<boolean>, failure: string) => Promise<void>;
  error: string | null;
}

export function useLink(): Link {
  const [error, setError] = useState<string | null>(null);
  return {
    error,
    async follow(opening, failure) {
      setError((await opening) ? null : failure);
    },
  };
}
