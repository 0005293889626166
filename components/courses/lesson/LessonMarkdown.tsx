import { memo } from 'react';
import { Text as NativeText, View } from 'react-native';
import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderFunction,
  type RenderRules
} from 'react-native-markdown-display';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { Dialogue, parseDialogue } from './Dialogue';

// Any other syntax stays literal text: a lesson can load no remote image and open no link.
// markdown-it imports Node's punycode module, which the package of that name provides in the app.
const PARSER = MarkdownIt('zero').enable(['heading', 'blockquote', 'list', 'emphasis', 'escape', 'newline']);

const isHeading = ({ type }: ASTNode) => type.startsWith('heading');

const renderHeading: RenderFunction = ({ key }, children) => (
  <Text key={key} role="heading" aria-level={3} variant="heading" className="mt-3">
    {children}
  </Text>
);

const renderList: RenderFunction = ({ key }, children) => (
  <View key={key} role="list" className="gap-2">
    {children}
  </View>
);

const renderTextGroup: RenderFunction = ({ key }, children, ancestors) => {
  if (ancestors.some(isHeading)) return children;
  const isQuotation = ancestors.some(({ type }) => type === 'blockquote');
  return (
    <Text key={key} variant={isQuotation ? 'quote' : 'body'}>
      {children}
    </Text>
  );
};

// Inline spans use the native Text, which inherits size and color from the enclosing one.
const RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderHeading])),
  body: ({ key }, children) => (
    <View key={key} className="gap-4">
      {children}
    </View>
  ),
  paragraph: (_node, children) => children,
  textgroup: renderTextGroup,
  text: ({ content }) => content,
  softbreak: () => ' ',
  // The library ends the enclosing Text at a hard break, and a string outside a Text throws on a phone.
  hardbreak: () => null,
  strong: ({ key }, children) => (
    <NativeText key={key} className="font-bold">
      {children}
    </NativeText>
  ),
  em: ({ key }, children) => (
    <NativeText key={key} className="font-quote">
      {children}
    </NativeText>
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: ({ key, index }, children, [list]) => (
    <View key={key} role="listitem" className="flex-row gap-2">
      <Text color="sea" className="min-w-4">
        {list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + index}.` : '•'}
      </Text>
      <View className="flex-1 gap-2">{children}</View>
    </View>
  ),
  blockquote: (node, children) => {
    const turns = parseDialogue(node);
    if (turns) return <Dialogue key={node.key} turns={turns} />;
    return (
      <Card key={node.key} tint="sea" className="gap-2">
        {children}
      </Card>
    );
  }
};

/** Memoized, because the library parses and remounts the whole text on every render. */
export const LessonMarkdown = memo(function LessonMarkdown({ source }: { source: string }) {
  return (
    <Markdown markdownit={PARSER} rules={RULES}>
      {source}
    </Markdown>
  );
});
