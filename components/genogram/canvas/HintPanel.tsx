import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

type Props = { message: string; actionLabel: string; onPress: () => void };

export const HintPanel = ({ message, actionLabel, onPress }: Props) => (
  <Card hasPadding={false} className="flex-row items-center py-2 pl-4">
    <Text variant="small" color="mist" aria-live="polite" className="flex-1">
      {message}
    </Text>
    <Button variant="text" isCompact label={actionLabel} onPress={onPress} className="max-w-[50%]" />
  </Card>
);
