import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { PixelSize, Sharing } from './sharing';

function getOutputDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  return directory;
}

/** react-native-view-shot reads `width` and `height` as points on iOS and as pixels on Android. */
function getCaptureSize({ width, height }: PixelSize): { width: number; height: number } {
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return { width: width / pixelsPerUnit, height: height / pixelsPerUnit };
}

export const deviceSharing: Sharing = {
  shareViewAsPng: async (view, size) => {
    const file = new File(getOutputDirectory(), 'irongall-card.png');
    const base64 = await captureRef(view, {
      ...getCaptureSize(size),
      format: 'png',
      result: 'base64',
    });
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
