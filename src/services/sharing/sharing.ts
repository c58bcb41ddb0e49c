import type { ComponentRef } from 'react';
import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

/** The system share sheet. */
export interface Sharing {
  /** Renders `view` to a PNG of `size` and shares it. */
  shareViewAsPng(view: ComponentRef<typeof View>, size: PixelSize): Promise<void>;
  shareTextFile(fileName: string, text: string): Promise<void>;
  /** Deletes the files that earlier shares left on the device. */
  deleteSharedFiles(): Promise<void>;
}
