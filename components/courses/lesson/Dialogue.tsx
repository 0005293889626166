import { View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { clsx } from 'clsx';
import { Text } from '@/components/ui/Text';

type Turn = { speaker: string; speech: string };

const getPlainText = ({ type, content, children }: ASTNode): string =>
  type.endsWith('break') ? ' ' : content || children.map(getPlainText).join('');

const parseTurn = (paragraph: ASTNode): Turn | null => {
  const [label, ...speech] = paragraph.children.flatMap(({ children }) => children);
  if (label?.type !== 'strong' || !getPlainText(label).endsWith(':')) return null;
  return { speaker: getPlainText(label).slice(0, -1), speech: speech.map(getPlainText).join('').trim() };
};

/** A block quote is a dialogue if each of its paragraphs starts with `**Name:**`. Returns null for any other. */
export const parseDialogue = (blockquote: ASTNode): Turn[] | null => {
  const turns = blockquote.children.map(parseTurn);
  return turns.every((turn) => turn !== null) ? turns : null;
};

export const Dialogue = ({ turns }: { turns: Turn[] }) => (
  <View className="gap-2 py-1">
    {turns.map(({ speaker, speech }, index) => {
      const isFirstSpeaker = speaker === turns[0]?.speaker;
      return (
        <View
          key={index}
          accessible
          className={clsx(
            'max-w-[88%] rounded-card px-4 py-2.5',
            isFirstSpeaker ? 'self-start rounded-bl-md bg-surface' : 'self-end rounded-br-md bg-raised'
          )}
        >
          <Text variant="smallStrong" color={isFirstSpeaker ? 'lamp' : 'freeze'}>
            {speaker}
          </Text>
          <Text>{speech}</Text>
        </View>
      );
    })}
  </View>
);
