/** What a person types to have their account deleted. */
export const DELETION_WORD = 'EXCLUIR';

export const confirmsDeletion = (typed: string): boolean =>
  typed.trim().toUpperCase() === DELETION_WORD;

/** The name on the work of a barber who had their data deleted. */
export const DELETED_BARBER = 'Barbeiro excluído';
