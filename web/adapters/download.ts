import type { TextFile } from '@aprumo/client/services/sharing';

export function download({ name, mimeType, text }: TextFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}
