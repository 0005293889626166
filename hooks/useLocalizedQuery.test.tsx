import { Text } from 'react-native';
import { i18n } from '@/locales/i18n';
import { renderScreen } from '@/test/support/renderScreen';
import { screen, waitFor } from '@testing-library/react-native';

import { useQuestions } from './useMaps';

const FirstQuestion = () => <Text>{useQuestions().data?.[0].text}</Text>;

test("answers with the other language's stored copy when the server is unreachable", async () => {
  const api = { 'GET /questions': () => ({ data: { questions: [{ text: 'English statement' }] } }) };
  const { storage } = await renderScreen(FirstQuestion, { api });
  await waitFor(() => expect([...storage.values.values()].join()).toContain('English statement'));
  await screen.unmountAsync();

  await i18n.changeLanguage('es');
  await renderScreen(FirstQuestion, { services: { storage } });

  expect(await screen.findByText('English statement')).toBeOnTheScreen();
});
