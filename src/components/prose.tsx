import { memo, type ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import Markdown, { hasParents, MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { Text } from '@/components/ui/text';

/** Only the syntax that docs/curating.md allows; anything else stays literal text. */
const PARSER = MarkdownIt('zero').enable([
  'heading',
  'blockquote',
  'list',
  'emphasis',
  'newline',
  'escape',
]);

const RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} className="gap-5">
      {children}
    </View>
  ),
  heading2: (node, children) => (
    <Text key={node.key} role="heading" variant="heading" className="mt-4 -mb-2">
      {children}
    </Text>
  ),
  paragraph: (node, children, parents) => (
    <Text
      key={node.key}
      selectable
      variant="reading"
      className={hasParents(parents, 'blockquote') ? 'text-[18px] leading-[28px]' : undefined}
    >
      {children}
    </Text>
  ),
  blockquote: (node, children) => (
    <View key={node.key} className="gap-3 border-l border-primary pl-5">
      {children}
    </View>
  ),
  bullet_list: (node, children) => (
    <View key={node.key} className="gap-3">
      {children}
    </View>
  ),
  ordered_list: (node, children) => (
    <View key={node.key} className="gap-3">
      {children}
    </View>
  ),
  list_item: (node, children, parents) => (
    <View key={node.key} className="flex-row gap-3">
      <Text variant="reading" tone="primary">
        {hasParents(parents, 'ordered_list') ? `${node.index + 1}.` : '·'}
      </Text>
      <Text selectable variant="reading" className="flex-1">
        {children}
      </Text>
    </View>
  ),
  em: (node, children) => (
    <NativeText key={node.key} className="font-italic">
      {children}
    </NativeText>
  ),
  strong: (node, children) => (
    <NativeText key={node.key} className="font-title">
      {children}
    </NativeText>
  ),
  textgroup: (_node, children) => children,
  text: (node) => node.content,
  softbreak: () => ' ',
  hardbreak: () => '\n',
};

/** Typesets the library's Markdown as reading text. */
export const Prose = memo(function Prose({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={PARSER} rules={RULES}>
      {markdown}
    </Markdown>
  );
});
