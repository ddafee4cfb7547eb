import { wordError } from '../locales/wording';
import { toast } from './toast';

/** The `onError` of a write that has no form in which to show its error. */
export function showErrorToast(error: unknown): void {
  toast.error(wordError(error));
}
