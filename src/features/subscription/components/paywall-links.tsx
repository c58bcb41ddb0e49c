import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextButton } from '@/components/ui/text-button';

import type { StoreActions } from '../hooks/use-store-actions';

export function PaywallLinks({ actions }: { actions: StoreActions }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="-my-2 flex-row flex-wrap justify-around gap-x-4">
      <TextButton
        label="Restore"
        disabled={actions.runningAction !== null}
        onPress={actions.restorePurchase}
      />
      <TextButton
        label="Terms"
        tone="muted"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <TextButton
        label="Privacy"
        tone="muted"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </View>
  );
}
