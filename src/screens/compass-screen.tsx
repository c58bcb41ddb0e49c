import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { StackHeader } from '@/components/screen/stack-header';
import { PrimaryButton } from '@/components/ui/primary-button';
import { CompassIntroduction } from '@/features/compass/components/compass-introduction';
import { CompassPicker } from '@/features/compass/components/compass-picker';
import { useCompass } from '@/features/compass/hooks/use-compass';
import type { RootScreenProps } from '@/navigation/routes';

export function CompassScreen({ route }: RootScreenProps<'Compass'>): ReactElement {
  const source = route.params?.source;
  const { pickers, beginDraft } = useCompass(source);
  return (
    <Screen>
      <StackHeader title="Compass" />
      <ScreenScrollView gap={20}>
        <CompassIntroduction source={source} />
        {pickers.map((picker, index) => (
          <CompassPicker key={picker.title} picker={picker} index={index} />
        ))}
      </ScreenScrollView>
      <ScreenFooter>
        <PrimaryButton label="Begin" onPress={beginDraft} />
      </ScreenFooter>
    </Screen>
  );
}
