import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { CrisisBanner } from '@/components/help/CrisisBanner';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useKeyboardAwareScroll } from '@/components/ui/useKeyboardAwareScroll';

type Props = {
  title: string;
  actions?: ReactNode;
  /** Every text that the user has written on the screen. */
  texts: string[];
  errorMessage: string | undefined;
  footer: ReactNode;
  /** A change scrolls to the top. */
  pageIndex?: number;
  children: ReactNode;
};

/** Keeps the crisis banner, a save error and the footer's buttons in view while the form scrolls. */
export const WritingScreen = ({ title, actions, texts, errorMessage, footer, pageIndex, children }: Props) => {
  const { scrollRef, scrollOffsetRef, trackScrollOffset } = useKeyboardAwareScroll();
  const bannerHeightRef = useRef(0);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [pageIndex, scrollRef]);

  // Otherwise the banner would push the field that the user is typing in out of view.
  const compensateBannerHeight = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const heightChange = layout.height - bannerHeightRef.current;
    bannerHeightRef.current = layout.height;
    if (heightChange === 0 || scrollOffsetRef.current <= 0) return;
    scrollRef.current?.scrollTo({ y: scrollOffsetRef.current + heightChange, animated: false });
  };

  return (
    <Screen
      title={title}
      actions={actions}
      isScrollable={false}
      footer={
        <>
          {errorMessage ? <Notice isError message={errorMessage} /> : null}
          {footer}
        </>
      }
    >
      <View className="px-5" onLayout={compensateBannerHeight}>
        <CrisisBanner text={texts.join('\n')} />
      </View>
      <ScrollView
        ref={scrollRef}
        contentContainerClassName="gap-4 px-5 pb-6"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={trackScrollOffset}
      >
        {children}
      </ScrollView>
    </Screen>
  );
};
