import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';

import { SettingsGroup } from './settings-group';

const LINKS = [
  { document: 'privacy', label: 'Privacy policy', icon: 'shield' },
  { document: 'terms', label: 'Terms of use', icon: 'scroll-text' },
  { document: 'credits', label: 'Credits', icon: 'info' },
] as const;

export function LegalLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="gap-6">
      <SettingsGroup>
        {LINKS.map(({ document, ...link }) => (
          <ListRow
            key={document}
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate('Legal', { document })}
            {...link}
          />
        ))}
      </SettingsGroup>
      <Text variant="footnote" tone="muted" className="text-center">
        Irongall {Constants.expoConfig?.version}
      </Text>
    </View>
  );
}
