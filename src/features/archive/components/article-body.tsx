import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Engraving } from '@/components/engraving/engraving';
import { Ornament } from '@/components/library/ornament';
import { PageTitle } from '@/components/library/page-title';
import { Prose } from '@/components/prose';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Scene } from '@/services/api/types';
import { formatReadingTime } from '@/utils/library-labels';

interface ArticleBodyProps {
  item: { id: string; scene: Scene };
  category: string;
  title: string;
  subtitle: string;
  markdown?: string;
}

/** An engraving, a title and the main text, closed by an ornament. */
export function ArticleBody({
  item,
  category,
  title,
  subtitle,
  markdown = '',
}: ArticleBodyProps): ReactElement {
  return (
    <View>
      <Card className="p-0">
        <Engraving scene={item.scene} seed={item.id} />
      </Card>
      <View className="mt-5 gap-1.5">
        <Text variant="label" tone="primary">
          {category} · {formatReadingTime(markdown)}
        </Text>
        <PageTitle title={title} />
        <Text variant="subtitle" tone="muted">
          {subtitle}
        </Text>
      </View>
      <View className="mt-5 mb-8">
        <Prose markdown={markdown} />
      </View>
      <Ornament />
    </View>
  );
}
