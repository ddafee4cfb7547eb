import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareService } from '../services/sharing';

/** Whoever receives the file sees this name, so it is written under it. */
export async function shareAsFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array,
): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[/\\:*?"<>|#%]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export const sharing: ShareService = {
  // expo-sharing takes only local files.
  async shareText(message) {
    await Share.share({ message });
  },

  shareFile: ({ name, mimeType, text }) => shareAsFile(name, mimeType, text),
};
