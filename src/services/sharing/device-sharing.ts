import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from './sharing';

function getOutputDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  return directory;
}

export const deviceSharing: Sharing = {
  shareViewAsPng: async (view, size) => {
    const file = new File(getOutputDirectory(), 'irongall-card.png');
    const base64 = await captureRef(view, { ...size, format: 'png', result: 'base64' });
    await file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  shareTextFile: async (fileName, text) => {
    const file = new File(getOutputDirectory(), fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
  },

  deleteSharedFiles: async () => getOutputDirectory().delete(),
};
