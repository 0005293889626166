import escapeHtml from 'escape-html';

import { renderPage } from '../renderPage';

export const renderConsentPage = (): string =>
  renderPage(
    'Local stand-in for Sign in with Apple',
    `<form method="post">
      <label>E-mail <input name="email" type="email" value="robin@example.com" required></label>
      <label>First name <input name="firstName" value="Robin"></label>
      <button name="decision" value="continue">Continue</button>
      <button name="decision" value="cancel" formnovalidate>Cancel</button>
    </form>`
  );

/** A page that posts `fields` to `actionUrl` as soon as it loads, like Apple's form_post response mode. */
export const renderFormPostPage = (actionUrl: string, fields: Record<string, string>): string => {
  const inputs = Object.entries(fields).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`
  );
  return renderPage(
    'Returning to Leeward',
    `<form method="post" action="${escapeHtml(actionUrl)}">${inputs.join('')}</form>
    <script>document.forms[0].submit();</script>`
  );
};
