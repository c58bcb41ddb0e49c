import type { ReactElement } from 'react';

import { LinkSection } from '@/components/library/link-section';
import { Ornament } from '@/components/library/ornament';
import { Prose } from '@/components/prose';
import { Screen } from '@/components/screen/screen';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { StackHeader } from '@/components/screen/stack-header';
import { PrimaryButton } from '@/components/ui/primary-button';
import { Section } from '@/components/ui/section';
import type { Line } from '@/services/api/types';

import { useLineDetail } from '../hooks/use-line-detail';
import { LineQuotation } from './line-quotation';

export function LineDetail({ line }: { line: Line }): ReactElement {
  const { relatedLinks, shareCard } = useLineDetail(line);
  return (
    <Screen>
      <StackHeader title="Line" />
      <ScreenScrollView>
        <LineQuotation line={line} />
        <Ornament />
        <Section label="Dissection">
          <Prose markdown={line.dissection ?? ''} />
        </Section>
        <LinkSection isCategoryVisible label="Read further" links={relatedLinks} />
      </ScreenScrollView>
      <ScreenFooter>
        <PrimaryButton label="Share card" onPress={shareCard} />
      </ScreenFooter>
    </Screen>
  );
}
