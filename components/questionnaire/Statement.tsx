import { View } from 'react-native';
import { selectionAsync } from 'expo-haptics';
import { FadeIn } from '@/components/ui/FadeIn';
import { RadioRows } from '@/components/ui/RadioGroup';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

import { ANSWER_VALUES, getAnswerLabel } from './answerLabels';

type Props = { text: string; answer: number | undefined; onAnswer: (answer: number) => void };

export const Statement = ({ text, answer, onAnswer }: Props) => {
  // Screen reader focus stays on the answers when the statement changes.
  useAnnouncement(text);

  const selectAnswer = (value: number) => {
    void selectionAsync();
    onAnswer(value);
  };

  return (
    <>
      <View className="grow justify-center py-2">
        <FadeIn key={text}>
          <Text role="heading" aria-level={2} variant="quoteLarge" className="text-center">
            {text}
          </Text>
        </FadeIn>
      </View>
      <RadioRows
        label={text}
        options={ANSWER_VALUES}
        value={answer}
        getOptionLabel={getAnswerLabel}
        onChange={selectAnswer}
      />
    </>
  );
};
