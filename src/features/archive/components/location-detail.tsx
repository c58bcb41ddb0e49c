import type { ReactElement } from 'react';

import { LinkSection } from '@/components/library/link-section';
import type { Location } from '@/services/api/types';

import { useLocationDetail } from '../hooks/use-location-detail';
import { formatCoordinates } from '../utils/format-coordinates';
import { ArticleBody } from './article-body';
import { ArticleLayout } from './article-layout';
import { MapCard } from './map-card';
import { SourceList } from './source-list';

export function LocationDetail({ location }: { location: Location }): ReactElement {
  const { folkloreLinks, showOnMap, shareCard, startDraft } = useLocationDetail(location);
  return (
    <ArticleLayout
      title="Place"
      onShare={shareCard}
      mainAction={{ label: 'Write from this', onPress: startDraft }}
    >
      <ArticleBody
        item={location}
        category={location.country}
        title={location.name}
        subtitle={formatCoordinates(location)}
        markdown={location.story}
      />
      <MapCard locations={[location]} onPress={showOnMap} />
      <LinkSection label="Folklore" links={folkloreLinks} />
      <SourceList sources={location.sources} />
    </ArticleLayout>
  );
}
