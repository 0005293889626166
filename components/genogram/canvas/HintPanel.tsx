import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';

type Props = { message: string; actionLabel: string; onPress: () => void };

export const HintPanel = ({ message, actionLabel, onPress }: Props) => {
  const isLargeText = useIsLargeText();
  return (
    <Card hasPadding={false} className={isLargeText ? 'px-3 pt-2' : 'flex-row items-center py-2 pl-4'}>
      <Text
        variant={isLargeText ? 'caption' : 'small'}
        color="mist"
        aria-live="polite"
        className={isLargeText ? 'text-center' : 'flex-1'}
      >
        {message}
      </Text>
      <Button variant="text" isCompact label={actionLabel} onPress={onPress} />
    </Card>
  );
};
