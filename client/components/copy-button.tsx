import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Button } from './button';
import { toast } from './toast';

interface CopyButtonProps {
  label: string;
  text: string;
  /** Said once the text is on the clipboard. */
  copied: string;
}

export function CopyButton({
  label,
  text,
  copied,
}: CopyButtonProps): ReactElement {
  async function copy(): Promise<void> {
    if (await setStringAsync(text)) toast.success(copied);
  }
  return (
    <Button
      label={label}
      icon="copy"
      variant="outline"
      small
      grow
      onPress={copy}
    />
  );
}
