import type { ReactElement } from 'react';

import { LibraryRow } from '@/components/library/library-row';
import { Prose } from '@/components/prose';
import { Section } from '@/components/ui/section';
import type { FolkloreEntry } from '@/services/api/types';
import { REGION_LABELS } from '@/utils/library-labels';

import { useFolkloreDetail } from '../hooks/use-folklore-detail';
import { ArticleBody } from './article-body';
import { ArticleLayout } from './article-layout';
import { FolkloreFacts } from './folklore-facts';
import { MapCard } from './map-card';
import { SourceList } from './source-list';

export function FolkloreDetail({ entry }: { entry: FolkloreEntry }): ReactElement {
  const { locations, locationLinks, showOnMap, shareCard, startDraft } = useFolkloreDetail(entry);
  return (
    <ArticleLayout
      title="Folklore"
      onShare={shareCard}
      mainAction={{ label: 'Write from this', onPress: startDraft }}
    >
      <ArticleBody
        item={entry}
        category={REGION_LABELS[entry.region]}
        title={entry.name}
        subtitle={entry.subtitle}
        markdown={entry.body}
      />
      <Section label="History">
        <Prose markdown={entry.history ?? ''} />
      </Section>
      <FolkloreFacts entry={entry} />
      {showOnMap && (
        <Section label="Places">
          <MapCard locations={locations} onPress={showOnMap} />
          {locationLinks.map((link) => (
            <LibraryRow key={link.id} link={link} />
          ))}
        </Section>
      )}
      <SourceList sources={entry.sources} />
    </ArticleLayout>
  );
}
