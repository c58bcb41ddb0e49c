import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tv } from 'tailwind-variants';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

import { CARD_STYLES, type CardStyle } from '../utils/card-styles';

const getSwatchClassName = tv({
  base: 'h-14 border border-border',
  variants: { isSelected: { true: 'border-primary p-0.5' } },
});

interface StylePickerProps {
  value: CardStyle;
  onChange: (cardStyle: CardStyle) => void;
}

export function StylePicker({ value, onChange }: StylePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Card style" className="flex-row gap-2">
      {CARD_STYLES.map((cardStyle) => (
        <Pressable
          key={cardStyle.name}
          role="radio"
          aria-label={cardStyle.name}
          aria-checked={cardStyle === value}
          haptic="select"
          onPress={() => onChange(cardStyle)}
          className="flex-1 gap-2"
        >
          <View className={getSwatchClassName({ isSelected: cardStyle === value })}>
            <View className="flex-1 items-center justify-center">
              <LinearGradient colors={cardStyle.background} style={StyleSheet.absoluteFill} />
              <Text variant="quotation" allowFontScaling={false} style={{ color: cardStyle.text }}>
                Aa
              </Text>
            </View>
          </View>
          <Text
            variant="label"
            tone={cardStyle === value ? 'primary' : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            className="text-center"
          >
            {cardStyle.name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
