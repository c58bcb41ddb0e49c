import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Prose } from '@/components/prose';
import { Screen } from '@/components/screen/screen';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { StackHeader } from '@/components/screen/stack-header';
import { Text } from '@/components/ui/text';
import { LEGAL_DOCUMENTS } from '@/features/legal/legal-documents';
import type { RootScreenProps } from '@/navigation/routes';

export function LegalScreen({ route }: RootScreenProps<'Legal'>): ReactElement {
  const { title, summary, markdown } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView gap={8}>
        <View className="gap-2 border-b border-border pt-2 pb-6">
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text variant="subtitle" tone="muted">
            {summary}
          </Text>
        </View>
        <Prose markdown={markdown} />
      </ScreenScrollView>
    </Screen>
  );
}
