import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/components/ui/icons';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'moon',
  Write: 'feather',
  Archive: 'library',
  Explore: 'map',
  Profile: 'user',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  function selectTab({ key, name, params }: Route<string>): void {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, params);
  }

  return (
    <View
      className="items-center border-t border-border bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full flex-row px-2" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              className="flex-1 items-center gap-1 pt-2.5 pb-2"
            >
              <Icon
                name={TAB_ICONS[route.name as keyof TabParamList]}
                color={isSelected ? 'primary' : 'muted-foreground'}
                size={22}
              />
              <Text
                variant={isSelected ? 'control' : 'footnote'}
                tone={isSelected ? 'primary' : 'muted'}
                maxFontSizeMultiplier={1.4}
                className="text-[11px] leading-[15px]"
              >
                {route.name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
