import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useKeyboardAwareScroll } from './useKeyboardAwareScroll';

type Props = ScreenHeaderProps & {
  children: ReactNode;
  /** False for a screen that brings its own list or canvas. It then also sets its own padding. */
  isScrollable?: boolean;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
};

export const ScreenScrollView = ({ onScroll, ...props }: ScrollViewProps) => {
  const { scrollRef, trackScrollOffset } = useKeyboardAwareScroll();
  return (
    <ScrollView
      ref={scrollRef}
      className="flex-1"
      contentContainerClassName="grow gap-3 px-5 pb-6 pt-2"
      keyboardShouldPersistTaps="handled"
      // Lets a hardware keyboard scroll a page that has no controls.
      tabIndex={0}
      scrollEventThrottle={32}
      onScroll={(event) => {
        trackScrollOffset(event);
        onScroll?.(event);
      }}
      {...props}
    />
  );
};

export const Screen = ({ children, isScrollable = true, footer, ...headerProps }: Props) => {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-night" style={{ paddingTop: insets.top }}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? <ScreenScrollView>{children}</ScreenScrollView> : <View className="flex-1">{children}</View>}
      {footer ? <View className="gap-2 px-5 py-3">{footer}</View> : null}
    </View>
  );
};
