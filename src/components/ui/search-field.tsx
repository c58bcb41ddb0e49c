import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { TextInput } from './text-input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 border border-border bg-card pl-3.5">
      <Icon name="search" color="muted-foreground" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        className="min-h-11 min-w-0 flex-1 leading-[20px]"
        {...props}
      />
      {props.value !== '' && (
        <Pressable
          aria-label="Clear search"
          onPress={() => props.onChangeText('')}
          className="size-11 items-center justify-center"
        >
          <Icon name="x" color="muted-foreground" size={18} />
        </Pressable>
      )}
    </View>
  );
}
