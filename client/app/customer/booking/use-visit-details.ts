import { cleanLine } from '@aprumo/domain/typed/text';
import { useState } from 'react';
import { useDraft } from '../../../hooks/use-draft';

interface DetailFields {
  forGuest: boolean;
  guestName: string;
  note: string;
}

/** Whom a visit is for, and the note to the barber. */
export interface VisitDetails extends DetailFields {
  change: (fields: Partial<DetailFields>) => void;
  dirty: boolean;
  /** Validation failed, and `guestName` is still blank. */
  nameMissing: boolean;
  /** The fields to send, or null while the name is missing. */
  validateFields: () => { guestName?: string; note: string } | null;
}

export function useVisitDetails(
  initialGuestName?: string | null,
): VisitDetails {
  const { draft, change, dirty } = useDraft<DetailFields>({
    forGuest: Boolean(initialGuestName),
    guestName: initialGuestName ?? '',
    note: '',
  });
  const [validationFailed, setValidationFailed] = useState(false);
  const { forGuest, guestName, note } = draft;
  const isNameBlank = forGuest && cleanLine(guestName) === '';
  return {
    ...draft,
    change,
    dirty,
    nameMissing: validationFailed && isNameBlank,
    validateFields() {
      setValidationFailed(isNameBlank);
      return isNameBlank ? null : { note, ...(forGuest && { guestName }) };
    },
  };
}
