import { useRef, type ComponentRef, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import { ScreenFooter } from '@/components/screen/screen-footer';
import { PrimaryButton } from '@/components/ui/primary-button';
import { CONTENT_COLUMN_STYLE } from '@/constants/layout';
import { useContentWidth } from '@/hooks/use-content-width';
import { useLayoutSize } from '@/hooks/use-layout-size';
import type { ShareCardContent } from '@/navigation/routes';

import { useShareImage } from '../hooks/use-share-image';
import { IMAGE_SIZE } from '../utils/card-layout';
import type { CardStyle } from '../utils/card-styles';
import { ShareCard } from './share-card';
import { StylePicker } from './style-picker';

const ASPECT_RATIO = IMAGE_SIZE.width / IMAGE_SIZE.height;

interface CardPreviewProps {
  content: ShareCardContent;
  cardStyle: CardStyle;
  onChangeStyle: (cardStyle: CardStyle) => void;
}

export function CardPreview({ onChangeStyle, ...cardProps }: CardPreviewProps): ReactElement {
  const captureRef = useRef<ComponentRef<typeof View>>(null);
  const { isSharing, shareImage } = useShareImage(captureRef);
  const [previewArea, handleLayout] = useLayoutSize();
  const maxHeight = useContentWidth() / ASPECT_RATIO;
  const previewWidth = (previewArea?.height ?? maxHeight) * ASPECT_RATIO;

  return (
    <>
      <View className="flex-1 gap-4 py-3" style={CONTENT_COLUMN_STYLE}>
        <View
          onLayout={handleLayout}
          className="flex-1 items-center overflow-hidden"
          style={{ maxHeight }}
        >
          <View>
            <ShareCard width={previewWidth} {...cardProps} />
            <View className="absolute inset-0 border border-border" />
          </View>
        </View>
        <StylePicker value={cardProps.cardStyle} onChange={onChangeStyle} />
      </View>
      <ScreenFooter>
        <PrimaryButton label="Share image" isBusy={isSharing} onPress={shareImage} />
      </ScreenFooter>
      {/* Android captures a view at its own pixel size, so a full-size copy lies off screen. */}
      <View
        ref={captureRef}
        testID="card-capture"
        collapsable={false}
        aria-hidden
        className="absolute top-0 right-full"
      >
        <ShareCard width={IMAGE_SIZE.width / PixelRatio.get()} {...cardProps} />
      </View>
    </>
  );
}
