import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/constants/tokens';

/** Covers its parent briefly after mounting, so the second tap of a double tap cannot press a control that just appeared. */
export const DoubleTapGuard = () => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View collapsable={false} className="absolute inset-0" />;
};
