import { useState } from 'react';

export interface Draft<Values> {
  draft: Values;
  change: (some: Partial<Values>) => void;
  /** Leaving now would lose something. */
  dirty: boolean;
}

/** A form's values. A later `initial`, from a background read, never overwrites them. */
export function useDraft<Values extends object>(
  initial: Values,
): Draft<Values> {
  const [first] = useState(initial);
  const [draft, setDraft] = useState(initial);
  return {
    draft,
    change: (some) => setDraft((values) => ({ ...values, ...some })),
    dirty: JSON.stringify(draft) !== JSON.stringify(first),
  };
}
