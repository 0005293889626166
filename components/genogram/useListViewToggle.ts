import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Starts on the list while a screen reader is on, and otherwise on the diagram. */
export const useListViewToggle = () => {
  const [isListView, setIsListView] = useState(false);
  useEffect(() => {
    // A browser cannot detect a screen reader, and react-native-web always reports one.
    if (Platform.OS !== 'web') void AccessibilityInfo.isScreenReaderEnabled().then(setIsListView);
  }, []);
  return { isListView, toggleView: () => setIsListView(!isListView) };
};
