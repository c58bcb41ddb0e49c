import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';

/** A card of rows, with a divider between each pair. */
export function SettingsGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card className="py-0">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? 'border-t border-border' : undefined}>{row}</View>
      ))}
    </Card>
  );
}
