import { setStringAsync } from 'expo-clipboard';
import { toast } from './toast';

export async function copyText(
  text: string,
  toastMessage: string,
): Promise<void> {
  if (await setStringAsync(text)) toast.success(toastMessage);
}
