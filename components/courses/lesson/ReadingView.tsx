import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenScrollView } from '@/components/ui/Screen';

const getScrollProgress = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentOffset.y / Math.max(1, contentSize.height - layoutMeasurement.height);

/** A scroll view below a bar that shows how far it is scrolled. Scrolling does not re-render `children`. */
export const ReadingView = ({ children }: { children: ReactNode }) => {
  const { t } = useTranslation('courses');
  const [progress, setProgress] = useState(0);
  return (
    <>
      <View className="px-5 pb-2">
        <ProgressBar label={t('readingProgress')} progress={progress} />
      </View>
      <ScreenScrollView onScroll={({ nativeEvent }) => setProgress(getScrollProgress(nativeEvent))}>
        {children}
      </ScreenScrollView>
    </>
  );
};
