import type { ReactElement } from 'react';

import { BookHeader } from '@/components/library/book-header';
import { LinkSection } from '@/components/library/link-section';
import { Ornament } from '@/components/library/ornament';
import { Prose } from '@/components/prose';
import { Section } from '@/components/ui/section';
import { useGutenbergAction } from '@/hooks/use-gutenberg-action';
import type { Book } from '@/services/api/types';
import { formatByline } from '@/utils/library-labels';

import { useBookDetail } from '../hooks/use-book-detail';
import { ArticleLayout } from './article-layout';

export function BookDetail({ book }: { book: Book }): ReactElement {
  const { relatedLinks, shareCard } = useBookDetail(book);
  const gutenbergAction = useGutenbergAction(book.gutenbergId);
  return (
    <ArticleLayout title="Book" onShare={shareCard} mainAction={gutenbergAction}>
      <BookHeader bookId={book.id} title={book.title} byline={formatByline(book)} />
      <Ornament />
      <Section label="Why it matters">
        <Prose markdown={book.note ?? ''} />
      </Section>
      <LinkSection label="Also in the library" links={relatedLinks} />
    </ArticleLayout>
  );
}
