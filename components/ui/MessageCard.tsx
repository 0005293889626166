import type { ColorName } from '@/constants/tokens';

import { Button } from './Button';
import { Card } from './Card';
import type { IconData } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

type Props = {
  icon: IconData;
  color?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

/** The card for an empty, offline or failed state. */
export const MessageCard = ({ icon, color, title, message, action }: Props) => (
  <Card hasPadding={false} className="items-center gap-3 px-5 py-7">
    <IconBadge icon={icon} color={color} size={64} />
    <Text role="heading" aria-level={2} variant="heading" className="max-w-full text-center">
      {title}
    </Text>
    <Text color="mist" className="max-w-full text-center">
      {message}
    </Text>
    {action && <Button {...action} className="mt-1 self-stretch" />}
  </Card>
);
