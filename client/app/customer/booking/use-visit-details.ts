import { cleanLine } from '@aprumo/domain/typed/text';
import { useState } from 'react';
import { useDraft } from '../../../hooks/use-draft';

interface Typed {
  forGuest: boolean;
  guestName: string;
  note: string;
}

/** Whom a visit is for, and the note to the barber. */
export interface VisitDetails extends Typed {
  change: (typed: Partial<Typed>) => void;
  dirty: boolean;
  /** Confirm was pressed with the other person's name left blank. */
  nameMissing: boolean;
  /** The fields to send, or null while the name is missing. */
  submit: () => { guestName?: string; note: string } | null;
}

export function useVisitDetails(lastGuest?: string | null): VisitDetails {
  const { draft, change, dirty } = useDraft<Typed>({
    forGuest: Boolean(lastGuest),
    guestName: lastGuest ?? '',
    note: '',
  });
  const [refused, setRefused] = useState(false);
  const { forGuest, guestName, note } = draft;
  const blank = forGuest && cleanLine(guestName) === '';
  return {
    ...draft,
    change,
    dirty,
    nameMissing: refused && blank,
    submit() {
      setRefused(blank);
      return blank ? null : { note, ...(forGuest && { guestName }) };
    },
  };
}
