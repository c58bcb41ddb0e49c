import type { ReactElement } from 'react';

import { LinkSection } from '@/components/library/link-section';
import type { Essay } from '@/services/api/types';

import { useEssayDetail } from '../hooks/use-essay-detail';
import { ArticleBody } from './article-body';
import { ArticleLayout } from './article-layout';

export function EssayDetail({ essay }: { essay: Essay }): ReactElement {
  const { lineLinks, shareCard } = useEssayDetail(essay);
  return (
    <ArticleLayout title="Essay" onShare={shareCard}>
      <ArticleBody
        item={essay}
        category={essay.topic}
        title={essay.title}
        subtitle={essay.subtitle}
        markdown={essay.body}
      />
      <LinkSection isCategoryVisible label="Lines to study" links={lineLinks} />
    </ArticleLayout>
  );
}
