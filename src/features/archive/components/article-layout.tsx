import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/screen/screen';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { StackHeader } from '@/components/screen/stack-header';
import { IconButton } from '@/components/ui/icon-button';
import { PrimaryButton } from '@/components/ui/primary-button';

interface ArticleLayoutProps {
  title: string;
  onShare: () => void;
  mainAction?: { label: string; onPress: () => void };
  children: ReactNode;
}

/** The screen of a book, an essay, a folklore entry or a location. */
export function ArticleLayout({
  title,
  onShare,
  mainAction,
  children,
}: ArticleLayoutProps): ReactElement {
  return (
    <Screen>
      <StackHeader
        title={title}
        action={<IconButton icon="share" label="Share card" onPress={onShare} />}
      />
      <ScreenScrollView>{children}</ScreenScrollView>
      {mainAction && (
        <ScreenFooter>
          <PrimaryButton {...mainAction} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
