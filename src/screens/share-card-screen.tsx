import type { ReactElement } from 'react';

import { EmptyStateView } from '@/components/empty-state-view';
import { UnavailableItemView } from '@/components/library/unavailable-item-view';
import { Screen } from '@/components/screen/screen';
import { StackHeader } from '@/components/screen/stack-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { CardPreview } from '@/features/share-card/components/card-preview';
import { SentencePicker } from '@/features/share-card/components/sentence-picker';
import { useComposer } from '@/features/share-card/hooks/use-composer';
import { useContentAccess } from '@/hooks/use-content-access';
import type { RootScreenProps } from '@/navigation/routes';

const TABS = [
  { value: 'card', label: 'Card' },
  { value: 'text', label: 'Choose text' },
] as const;

export function ShareCardScreen({ route, navigation }: RootScreenProps<'ShareCard'>): ReactElement {
  const composer = useComposer(route.params);
  const { isLocked } = useContentAccess();
  if (isLocked({ premium: route.params.premium ?? false })) {
    return <UnavailableItemView title="Share card" status="locked" reason="profile" />;
  }
  return (
    <Screen>
      <StackHeader title="Share card" isModal>
        {composer.selection.isChoiceNeeded && (
          <SegmentedControl
            segments={TABS}
            selectedValue={composer.tab}
            onSelect={composer.setTab}
          />
        )}
      </StackHeader>
      {composer.state === 'card' && (
        <CardPreview
          content={composer.cardContent}
          cardStyle={composer.cardStyle}
          onChangeStyle={composer.setCardStyle}
        />
      )}
      {composer.state === 'text' && (
        <SentencePicker selection={composer.selection} onDone={() => composer.setTab('card')} />
      )}
      {composer.state === 'empty' && (
        <EmptyStateView
          icon="quote"
          title="Nothing to share yet"
          message="A card needs at least one sentence."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
