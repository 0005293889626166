import { type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';

import { ScreenActivity } from './ScreenActivity';

const CONTENT_STYLE = { paddingHorizontal: 20, paddingTop: 8, paddingBottom: 24 };
// FlashList's default would keep the old first row in view, and so hide a row added above it.
const VISIBLE_CONTENT_POSITION = { disabled: true };

const RowGap = () => <View className="h-2.5" />;
const getRowId = (row: { id: string }) => row.id;

/** A browser can call a recycled cell's previous onLayout, whose row index may no longer exist. */
const Cell = ({ onLayout, ...props }: ViewProps) => {
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
  });
  return <View {...props} onLayout={(event) => latestOnLayout.current?.(event)} />;
};

type Props<Row> = FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> };

/** The list of a `Screen` with `isScrollable={false}`. */
export const ScreenList = <Row extends { id: string }>(props: Props<Row>) => (
  <ScreenActivity>
    <FlashList
      keyExtractor={getRowId}
      contentContainerStyle={CONTENT_STYLE}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={RowGap}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  </ScreenActivity>
);
