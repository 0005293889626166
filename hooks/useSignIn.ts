import { useState } from 'react';
import { startSession } from '@/stores/sessionStore';
import type { Locale, SignInResult } from '@leeward/domain';
import { useMutation } from '@tanstack/react-query';

import { useLocale } from './useLocale';

/** A mutation that starts the session which `requestSession` returns. */
export const useSignIn = <Input>(requestSession: (input: Input) => Promise<SignInResult>) =>
  useMutation({ mutationFn: async (input: Input) => startSession(await requestSession(input)) });

/** A mutation that mails a code. `sentCode` holds the last request that succeeded, so a failed resend keeps it usable. */
export const useMailedCode = <Input>(requestCode: (input: Input & { locale: Locale }) => Promise<string>) => {
  const locale = useLocale();
  const [sentCode, setSentCode] = useState<{ pendingId: string; input: Input } | null>(null);
  const codeRequest = useMutation({
    mutationFn: (input: Input) => requestCode({ ...input, locale }),
    onSuccess: (pendingId, input) => setSentCode({ pendingId, input })
  });
  return { codeRequest, sentCode, discardSentCode: () => setSentCode(null) };
};
