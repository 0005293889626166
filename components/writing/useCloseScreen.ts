import { useEffect, useState } from 'react';
import { useGoBack } from '@/hooks/useGoBack';

/** Goes back once, after a render with `isClosing` true, in which the caller deactivates its LeaveGuard. */
export const useCloseScreen = () => {
  const goBack = useGoBack();
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) goBack();
  }, [isClosing, goBack]);
  return { isClosing, closeScreen: () => setIsClosing(true) };
};
