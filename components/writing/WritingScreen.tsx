import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrisisBanner } from '@/components/help/CrisisBanner';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

type Props = {
  title: string;
  actions?: ReactNode;
  /** Every text that the user has written on the screen. */
  texts: string[];
  errorMessage: string | undefined;
  footer: ReactNode;
  /** The scrolling part. */
  children: ReactNode;
};

/** Keeps the crisis banner, a save error and the footer's buttons in view while the form scrolls. */
export const WritingScreen = ({ title, actions, texts, errorMessage, footer, children }: Props) => (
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
    <View className="px-5">
      <CrisisBanner text={texts.join('\n')} />
    </View>
    {children}
  </Screen>
);
