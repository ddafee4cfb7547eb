import { setStringAsync } from 'expo-clipboard';
import { toast } from './toast';

/** Puts text on the clipboard, and says so. */
export async function copyText(text: string, said: string): Promise<void> {
  if (await setStringAsync(text)) toast.success(said);
}
