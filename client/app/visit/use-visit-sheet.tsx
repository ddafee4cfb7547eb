import type { Appointment } from '@aprumo/domain/api/appointments';
import { useState, type ReactElement } from 'react';
import { VisitSheet } from './visit-sheet';

interface VisitSheetControl {
  openVisit: (visit: Appointment) => void;
  /** Render it outside the list, so that it stays open when its row unmounts. */
  visitSheet: ReactElement | null;
}

/** The visit sheet of a screen that lists visits. */
export function useVisitSheet(): VisitSheetControl {
  const [visit, setVisit] = useState<Appointment | null>(null);
  return {
    openVisit: setVisit,
    visitSheet: visit && (
      <VisitSheet
        visitId={visit.id}
        visit={visit}
        onClose={() => setVisit(null)}
      />
    ),
  };
}
