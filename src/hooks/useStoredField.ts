import { useState } from 'react';

/**
 * A field that shows what is typed until `store` has dealt with it, and the stored
 * value otherwise. `store` returns null for a value that is not ready to be stored.
 */
export const useStoredField = (
  stored: string | null,
  store: (value: string) => Promise<unknown> | null,
): [shown: string, change: (value: string) => void] => {
  const [typed, setTyped] = useState<string | null>(null);
  const change = (value: string): void => {
    setTyped(value);
    void store(value)?.then(() =>
      setTyped((latest) => (latest === value ? null : latest)),
    );
  };
  return [typed ?? stored ?? '', change];
};
