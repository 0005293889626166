import { renderScreen } from '@/test/support/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';

import { QuestionnaireScreen } from './QuestionnaireScreen';

const questions = [
  { id: 'fight-1', order: 1, text: 'First statement', dimension: 'fight', reverse: false },
  { id: 'fawn-1', order: 2, text: 'Second statement', dimension: 'fawn', reverse: false }
];

const renderQuestionnaire = async () => {
  const api = { 'GET /questions': () => ({ data: { questions } }), 'GET /maps': () => ({ data: { maps: [] } }) };
  const services = await renderScreen(QuestionnaireScreen, { api });
  await screen.findByText('First statement');
  return services;
};

const pressAnswer = (name) => fireEvent.press(screen.getByRole('radio', { name }));

test('Previous shows the earlier statement with its answer', async () => {
  await renderQuestionnaire();
  pressAnswer('Very like me');
  fireEvent.press(await screen.findByRole('button', { name: 'Previous' }));
  expect(screen.getByRole('radio', { name: 'Very like me' })).toBeChecked();
});

test('a double tap answers only one statement', async () => {
  await renderQuestionnaire();
  pressAnswer('Very like me');
  pressAnswer('Very like me');
  await screen.findByText('Second statement');
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('stays on the statement if its answer cannot be stored', async () => {
  const { storage } = await renderQuestionnaire();
  storage.setItem = storage.setItems = () => Promise.reject(new Error('database or disk is full'));
  pressAnswer('Very like me');
  await screen.findByRole('alert');
  expect(screen.getByText('First statement')).toBeOnTheScreen();
});

test('says so when the server cannot be reached for the submission', async () => {
  await renderQuestionnaire();
  pressAnswer('Very like me');
  await screen.findByText('Second statement');
  pressAnswer('Not like me');
  fireEvent.press(await screen.findByRole('button', { name: 'Draw my map' }));
  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach its server/);
});
