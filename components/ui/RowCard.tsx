import type { ComponentProps } from 'react';
import type { ColorName } from '@/constants/tokens';

import { Card } from './Card';
import { ListRow } from './ListRow';

export const RowCard = ({ tint, ...rowProps }: ComponentProps<typeof ListRow> & { tint?: ColorName }) => (
  <Card tint={tint} hasPadding={false}>
    <ListRow {...rowProps} />
  </Card>
);
