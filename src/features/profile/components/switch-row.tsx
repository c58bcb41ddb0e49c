import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { tv } from 'tailwind-variants';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icons';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { DURATION_MS } from '@/constants/motion';

const THUMB_TRAVEL = 20;
const THUMB_TIMING = { duration: DURATION_MS.short };

const getSlots = tv({
  slots: {
    track: 'w-12 border border-muted-foreground p-[3px]',
    thumb: 'size-5 bg-muted-foreground',
  },
  variants: { isOn: { true: { track: 'border-primary bg-highlight', thumb: 'bg-primary' } } },
});

interface SwitchRowProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onToggle: () => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ icon, label, isOn, onToggle }: SwitchRowProps): ReactElement {
  const slots = getSlots({ isOn });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      haptic="select"
      onPress={onToggle}
      className="min-h-14 flex-row items-center gap-4 py-3"
    >
      <Icon name={icon} color="muted-foreground" />
      <Text className="flex-1">{label}</Text>
      <View className={slots.track()}>
        <Animated.View style={[{ alignSelf: 'flex-start' }, thumbStyle]}>
          <View className={slots.thumb()} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
