import { type Locale, VERIFICATION_CODE_TTL_MINUTES } from '@leeward/domain';

import type { MailContent } from './mailer';

type MailTemplates = {
  registrationCode: (code: string) => MailContent;
  passwordResetCode: (code: string) => MailContent;
  accountExists: MailContent;
  accountMissing: MailContent;
};

const composeMail = (subject: string, ...paragraphs: string[]): MailContent => ({
  subject,
  text: `${[...paragraphs, 'Leeward'].join('\n\n')}\n`
});

// Anyone can trigger these messages for any address, so they contain no user input.
export const MAIL_TEMPLATES: Record<Locale, MailTemplates> = {
  en: {
    registrationCode: (code) =>
      composeMail(
        'Your Leeward code',
        'Welcome. Enter this code in the app to finish creating your account:',
        code,
        `It works once, for ${VERIFICATION_CODE_TTL_MINUTES} minutes. Please don't share it with anyone.`,
        "If you didn't ask for it, you can ignore this message. No account has been created."
      ),
    passwordResetCode: (code) =>
      composeMail(
        'Reset your Leeward password',
        'Enter this code in the app to choose a new password:',
        code,
        `It works once, for ${VERIFICATION_CODE_TTL_MINUTES} minutes. Please don't share it with anyone.`,
        "If you didn't ask for it, you can ignore this message. Your password stays the same."
      ),
    accountExists: composeMail(
      'You already have a Leeward account',
      "Someone, probably you, tried to create an account with this address. You already have one, so there's no code to enter.",
      "Go back to the app and sign in. If you don't remember your password, you can reset it there.",
      "If this wasn't you, there's nothing to do. Your account hasn't changed."
    ),
    accountMissing: composeMail(
      'About your Leeward password',
      "Someone, probably you, asked to reset a password, but this address doesn't have a Leeward account.",
      'You may have signed up with another address or with Apple. You can also create a new account in the app.',
      "If this wasn't you, you can ignore this message."
    )
  },
  es: {
    registrationCode: (code) =>
      composeMail(
        'Tu código de Leeward',
        'Te damos la bienvenida. Escribe este código en la app para terminar de crear tu cuenta:',
        code,
        `Sirve una sola vez, durante ${VERIFICATION_CODE_TTL_MINUTES} minutos. No lo compartas con nadie.`,
        'Si no lo pediste, puedes ignorar este mensaje. No se ha creado ninguna cuenta.'
      ),
    passwordResetCode: (code) =>
      composeMail(
        'Restablece tu contraseña de Leeward',
        'Escribe este código en la app para elegir una contraseña nueva:',
        code,
        `Sirve una sola vez, durante ${VERIFICATION_CODE_TTL_MINUTES} minutos. No lo compartas con nadie.`,
        'Si no lo pediste, puedes ignorar este mensaje. Tu contraseña sigue siendo la misma.'
      ),
    accountExists: composeMail(
      'Ya tienes una cuenta de Leeward',
      'Alguien, probablemente tú, intentó crear una cuenta con esta dirección. Ya tienes una, así que no necesitas ningún código.',
      'Vuelve a la app e inicia sesión. Si no recuerdas tu contraseña, puedes restablecerla allí.',
      'Si no fuiste tú, no tienes que hacer nada. Tu cuenta no ha cambiado.'
    ),
    accountMissing: composeMail(
      'Sobre tu contraseña de Leeward',
      'Alguien, probablemente tú, pidió restablecer una contraseña, pero esta dirección no tiene una cuenta de Leeward.',
      'Puede que te hayas registrado con otra dirección o con Apple. También puedes crear una cuenta nueva en la app.',
      'Si no fuiste tú, puedes ignorar este mensaje.'
    )
  }
};
