import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/tokens';

type Props = { title: string; color?: ColorName; children: ReactNode };

export const AdviceCard = ({ title, color, children }: Props) => (
  <Card tint={color} className="gap-2">
    <Text role="heading" aria-level={2} variant="overline" color={color ?? 'mist'}>
      {title}
    </Text>
    {children}
  </Card>
);
