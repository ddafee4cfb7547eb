import type { ReactElement } from 'react';
import { Button } from './button';
import { copyText } from './copy-text';

interface CopyButtonProps {
  label: string;
  text: string;
  /** The toast shown once `text` is on the clipboard. */
  copied: string;
}

export function CopyButton({
  label,
  text,
  copied,
}: CopyButtonProps): ReactElement {
  return (
    <Button
      label={label}
      icon="copy"
      variant="outline"
      small
      grow
      onPress={() => copyText(text, copied)}
    />
  );
}
