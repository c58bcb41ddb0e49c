import { useState, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { useShowToast } from '@/components/ui/toast';
import { useAdapters } from '@/hooks/use-adapters';

import { IMAGE_SIZE } from '../utils/card-layout';

interface ImageSharing {
  isSharing: boolean;
  shareImage: () => Promise<void>;
}

export function useShareImage(viewRef: RefObject<ComponentRef<typeof View> | null>): ImageSharing {
  const { sharing } = useAdapters();
  const showToast = useShowToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage(): Promise<void> {
    if (!viewRef.current) return;
    setIsSharing(true);
    try {
      await sharing.shareViewAsPng(viewRef.current, IMAGE_SIZE);
    } catch {
      showToast('The image could not be shared. Try again.', 'failure');
    }
    setIsSharing(false);
  }

  return { isSharing, shareImage };
}
