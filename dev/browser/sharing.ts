import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '@/services/sharing/sharing';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

/** Downloads the file that a phone would pass to its share sheet. */
export const browserSharing: Sharing = {
  shareViewAsPng: async (view, size) =>
    downloadFile('irongall-card.png', await captureRef(view, { ...size, result: 'data-uri' })),
  shareTextFile: async (fileName, text) =>
    downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: 'text/plain' }))),
  deleteSharedFiles: async () => undefined,
};
