import { memo, type ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';

import { MOTIFS } from './cover-designs';
import { fitTitle, TITLE_LINE_HEIGHT } from './fit-title';
import { useCoverDesign } from './use-cover-design';

const HEIGHT_RATIO = 1.5;
const TITLE_TOP_RATIO = 0.17;
const FOIL_COLOR = '#DDB24C';
const TITLE_COLOR = '#EFE6D2';
const LOCKED_TITLE_COLOR = '#BDB4A2';

interface BookCoverProps {
  bookId: string;
  title: string;
  width: number;
  isLocked?: boolean;
}

/** A cloth binding with a stamped motif. It is decorative: its parent supplies the label. */
export const BookCover = memo(function BookCover({
  bookId,
  title,
  width,
  isLocked = false,
}: BookCoverProps): ReactElement {
  const { clothColor, motif } = useCoverDesign(bookId);
  const { lines, fontSize } = fitTitle(title);
  const titleStyle = {
    color: isLocked ? LOCKED_TITLE_COLOR : TITLE_COLOR,
    fontSize: fontSize * width,
    lineHeight: fontSize * width * TITLE_LINE_HEIGHT,
  };
  return (
    <View aria-hidden style={{ width, height: width * HEIGHT_RATIO, backgroundColor: clothColor }}>
      <Svg width="100%" height="100%" viewBox="0 0 100 150">
        <Rect width={2.5} height={150} fill="black" fillOpacity={0.3} />
        <Rect width={100} height={150} fill="none" stroke={TITLE_COLOR} strokeOpacity={0.2} />
        <G fill="none" stroke={FOIL_COLOR} opacity={isLocked ? 0.55 : 1}>
          <Rect x={6} y={6} width={88} height={138} strokeWidth={0.7} strokeOpacity={0.55} />
          <Path
            d={MOTIFS[motif]()}
            transform="translate(23 80) scale(0.54)"
            strokeWidth={1.4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
      <View className="absolute inset-x-[8%]" style={{ top: width * TITLE_TOP_RATIO }}>
        {lines.map((line, index) => (
          <NativeText
            key={index}
            adjustsFontSizeToFit
            allowFontScaling={false}
            numberOfLines={1}
            className="text-center font-title"
            style={titleStyle}
          >
            {line}
          </NativeText>
        ))}
      </View>
      {isLocked && (
        <View className="absolute right-0 bottom-0 size-6 items-center justify-center border border-border bg-card">
          <Icon name="lock" color="muted-foreground" size={13} />
        </View>
      )}
    </View>
  );
});
