import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/tokens';

import { Card } from './Card';
import { Text } from './Text';

type Props = { label: string; tint?: ColorName; labelColor?: ColorName; children: ReactNode };

export const LabeledCard = ({ label, tint, labelColor = tint ?? 'mist', children }: Props) => (
  <Card tint={tint} className="gap-1.5">
    <Text role="heading" aria-level={2} variant="overline" color={labelColor}>
      {label}
    </Text>
    {children}
  </Card>
);
