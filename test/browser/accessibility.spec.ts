import { auditScreen } from './support/auditScreen';
import { SMALL_PHONE_VIEWPORT } from './support/chromium';
import { findClippedContent } from './support/findClippedContent';
import { expect, test } from './support/fixtures';
import { signInSampleAccount } from './support/sampleAccounts';
import { openSignedIn } from './support/session';

/** `text` appears once the screen has its data. A screen is opened by `path`, or by a `button` of the previous one. */
type ScreenVisit = { path?: string; button?: string | RegExp; text: string };

const GUEST_SCREENS: ScreenVisit[] = [
  { path: '/welcome', text: 'Necesito calma ahora' },
  { path: '/introduction', text: 'Conoce tu piloto automático' },
  { path: '/sign-in', text: '¿Olvidaste tu contraseña?' },
  { path: '/register', text: 'Crea tu cuenta' },
  { path: '/reset-password', text: 'Restablece tu contraseña' },
  { path: '/first-aid', text: '¿Qué está pasando?' },
  { path: '/first-aid/difficult_conversation', text: 'recupera primero tu equilibrio' },
  { path: '/help', text: 'Línea 024' },
  { path: '/join/ABCDEF', text: 'Tienes una invitación' },
  { path: '/about', text: 'Orientación, no terapia' },
  { path: '/privacy', text: 'Qué se guarda y quién puede verlo' },
  { path: '/player/long-exhale', text: 'Añadir lluvia' },
  { button: 'Temporizador', text: '15 minutos' }
];

const SCREENS_BY_ACCOUNT: Record<string, ScreenVisit[]> = {
  Maya: [
    { path: '/today', text: 'The meeting ran over again' },
    { path: '/library', text: 'Una silla para ti' },
    { path: '/journal', text: 'Todo está sincronizado' },
    { button: /The meeting ran over again$/, text: 'Examinar un pensamiento' },
    { button: 'Editar', text: 'Lo que sentiste' },
    { path: '/journal/patterns', text: 'Junto a tu mapa' },
    { path: '/beliefs', text: 'Borrador' },
    { button: /When Sam goes quiet/, text: 'Antes y después' },
    { button: /^Pensamiento automático/, text: '¿Cuánto te lo crees?' },
    { path: '/map', text: 'Respondiste' },
    { path: '/maps', text: 'Baja 13' },
    { path: '/chest', text: 'Tarjetas guardadas' },
    { path: '/history', text: 'Después te sentiste mejor' },
    { path: '/compass', text: 'Las fortalezas de cada cual' },
    { path: '/genogram', text: 'Toca a alguien' },
    { button: 'Ver como lista', text: 'Generación 1' },
    { button: /^Arthur/, text: 'Ran the boatyard' },
    { path: '/talk', text: 'Un teléfono, dos personas' },
    { button: 'Queremos intentarlo', text: 'Mientras tanto' },
    { path: '/today', text: '¿Descartar los cambios?' }
  ],
  Sam: [
    { path: '/courses', text: '2 de 8 lecciones completadas' },
    { path: '/courses/resolving-conflict', text: 'Seguir con la lección 3' },
    { path: '/lessons/conflict-the-loop', text: 'Lección 1 de 8' },
    { path: '/lessons/conflict-underneath', text: 'Nadia' },
    { path: '/lessons/conflict-prepare', text: 'Tus respuestas se guardan' },
    { path: '/player/shaking-out', text: 'Paso 1 de' }
  ],
  Noor: [
    { path: '/today', text: 'Crear mi mapa' },
    { path: '/questionnaire', text: 'Pregunta 1 de 30' },
    { path: '/compass', text: 'Invitar a alguien' },
    { path: '/join', text: 'Unirme y compartir' },
    { path: '/downloads', text: 'Aún no hay descargas' },
    { path: '/premium', text: 'Restaurar compras' },
    { path: '/settings', text: 'Plan gratuito' },
    { path: '/sync', text: 'Sincronizar ahora' },
    { path: '/safety-plan', text: 'Crear mi plan' },
    { button: 'Crear mi plan', text: 'Señales de alerta' },
    { path: '/account', text: 'Cambiar el nombre' },
    { button: 'Eliminar la cuenta', text: '¿Eliminar tu cuenta?' }
  ]
};

/** Navigates as the browser's Forward button does, which is much faster than a page load. */
const openPath = (page, path) =>
  page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

const auditScreens = async (page, screens: ScreenVisit[]) => {
  await page.getByRole('heading').first().waitFor();
  for (const { path, button, text } of screens) {
    await test.step(path ?? String(button), async () => {
      await (path ? openPath(page, path) : page.getByRole('button', { name: button }).first().click());
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      await auditScreen(page, `large-text-${text.replace(/\P{L}+/gu, '-')}`);
      await expect.poll(() => findClippedContent(page)).toEqual([]);
    });
  }
};

test.describe('in Spanish, at 320 px, with 200% text and reduced motion', () => {
  test.use({ locale: 'es-ES', viewport: SMALL_PHONE_VIEWPORT });

  test.beforeEach(async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.addInitScript(() => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync('html { font-size: 200% }');
      document.adoptedStyleSheets = [styleSheet];
    });
  });

  test("a guest's screens have no axe violation and no clipped content", async ({ page }) => {
    await page.goto('/');
    await auditScreens(page, GUEST_SCREENS);
  });

  for (const [displayName, screens] of Object.entries(SCREENS_BY_ACCOUNT)) {
    test(`${displayName}'s screens have no axe violation and no clipped content`, async ({ page, server }) => {
      await openSignedIn(page, await signInSampleAccount(server, displayName));
      await auditScreens(page, screens);
    });
  }

  test('all five answers and Back can be reached on the longest statement', async ({ page, account }) => {
    // The longest statement goes second, because the first has no Previous button.
    await page.route('**/api/questions*', async (route) => {
      const { questions } = await (await route.fetch()).json();
      const [longest, secondLongest, ...others] = questions.toSorted(
        (left, right) => right.text.length - left.text.length
      );
      await route.fulfill({ json: { questions: [secondLongest, longest, ...others] } });
    });
    const answers = page.getByRole('radio');
    await openSignedIn(page, account, '/questionnaire');
    await answers.first().click();
    await page.getByText('Pregunta 2 de 30').waitFor();

    await expect(answers).toHaveCount(5);
    const backButtons = ['Anterior', 'Atrás'].map((name) => page.getByRole('button', { name }));
    for (const control of [...(await answers.all()), ...backButtons]) {
      await control.scrollIntoViewIfNeeded();
      await expect(control).toBeInViewport({ ratio: 1 });
    }
  });
});

test.describe('with a keyboard', () => {
  const openLanguageSheet = async (page, account) => {
    await openSignedIn(page, account, '/settings');
    await page.getByRole('button', { name: 'Language' }).press('Enter');
    await expect(page.getByRole('radio', { name: 'Español' })).toBeInViewport();
  };

  for (const key of ['Enter', 'Space']) {
    test(`${key} selects a checkbox and a radio`, async ({ page, account }) => {
      await openSignedIn(page, account, '/journal/entry');
      for (const control of [
        page.getByRole('checkbox', { name: 'Anger' }),
        page.getByRole('radio', { name: 'Freeze' })
      ]) {
        await control.press(key);
        await expect(control).toBeChecked();
      }
    });
  }

  test('the focused control has an outline', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'How it works' }).press('Tab');
    await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toHaveCSS('outline-style', 'solid');
  });

  test('Tab stays inside an open sheet', async ({ page, account }) => {
    await openLanguageSheet(page, account);
    for (let pressCount = 0; pressCount < 6; pressCount++) {
      await page.keyboard.press('Tab');
      await expect(page.getByRole('dialog').locator(':focus:not([aria-hidden])')).toHaveCount(1);
    }
  });

  test('Escape closes a sheet and returns the focus to its opener', async ({ page, account }) => {
    await openLanguageSheet(page, account);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('button', { name: 'Language' })).toBeFocused();
  });
});
