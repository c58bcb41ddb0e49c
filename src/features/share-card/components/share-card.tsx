import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { Engraving } from '@/components/engraving/engraving';
import type { ShareCardContent } from '@/navigation/routes';

import { CARD_LAYOUT } from '../utils/card-layout';
import type { CardStyle } from '../utils/card-styles';
import { fitText, LINE_HEIGHT_RATIO } from '../utils/fit-text';

interface ShareCardProps {
  content: ShareCardContent;
  cardStyle: CardStyle;
  width: number;
}

/** An image, so every dimension scales with `width` and none with the system font size. */
export function ShareCard({ content, cardStyle, width }: ShareCardProps): ReactElement {
  const scale = width / CARD_LAYOUT.width;
  const { text, fontSize } = fitText(content.text, CARD_LAYOUT.textBox);
  const [, bottomColor] = cardStyle.background;
  const tracking = { letterSpacing: 1.2 * scale };
  // A text view clips to its bounds, which an italic f or j overhangs.
  const overhang = { paddingHorizontal: 8 * scale, marginHorizontal: -8 * scale };

  function createTextStyle(size: number, color: string): TextStyle {
    return { color, fontSize: size * scale, lineHeight: size * LINE_HEIGHT_RATIO * scale };
  }

  return (
    <View
      className="overflow-hidden"
      style={{ width, height: CARD_LAYOUT.height * scale, backgroundColor: bottomColor }}
    >
      <LinearGradient colors={cardStyle.background} style={StyleSheet.absoluteFill} />
      <View className="absolute inset-x-0 bottom-0">
        <Engraving
          scene={content.scene ?? 'sea'}
          seed={content.artworkSeed}
          colors={{ line: cardStyle.text, accent: cardStyle.accent }}
        />
        <LinearGradient
          colors={[`${bottomColor}00`, bottomColor]}
          locations={[0.6, 0.8]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View
        className="flex-1"
        style={{ padding: CARD_LAYOUT.padding * scale, paddingBottom: 16 * scale, gap: 14 * scale }}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          className="font-label uppercase"
          style={[createTextStyle(11, cardStyle.accent), tracking]}
        >
          {content.label}
        </Text>
        <Text
          testID="card-text"
          allowFontScaling={false}
          textBreakStrategy="simple"
          className="font-italic"
          style={[createTextStyle(fontSize, cardStyle.text), overhang]}
        >
          {text}
        </Text>
        <Text
          allowFontScaling={false}
          numberOfLines={2}
          className="font-sans"
          style={createTextStyle(12.5, cardStyle.mutedText)}
        >
          {content.attribution}
        </Text>
        <Text
          allowFontScaling={false}
          className="mt-auto font-label uppercase"
          style={[createTextStyle(10, cardStyle.mutedText), tracking]}
        >
          Irongall
        </Text>
      </View>
    </View>
  );
}
