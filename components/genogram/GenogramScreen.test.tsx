/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { readFileSync } from 'node:fs';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { updateRecord, writeRecords } from '@/hooks/useRecords';
import { requireSyncEngine } from '@/stores/syncEngine';
import { createPerson, createRelation } from '@/test/support/genogramFixtures';
import { renderScreen } from '@/test/support/renderScreen';
import { enterText } from '@/test/support/writingActions';
import { getDiagramBounds, MAX_PERSON_COUNT } from '@leeward/domain';
import { Group, Skia } from '@shopify/react-native-skia';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { getFittedViewport } from './canvas/viewport';
import { GenogramScreen } from './GenogramScreen';

// Skia's own mock, in which the imperative API draws for real through CanvasKit.
jest.mock('@shopify/react-native-skia', () =>
  require('@shopify/react-native-skia/lib/module/mock').Mock(global.CanvasKit)
);
jest.mock('@expo-google-fonts/lato/700Bold', () => ({ Lato_700Bold: 'Lato_700Bold.ttf' }));

const VISIBLE_SIZE = { width: 390, height: 560 };
const ANA = createPerson('Ana', { traits: ['Worrier'] });
const BEN = createPerson('Ben', { x: 144, y: 192, traits: ['worrier'] });
const CY = createPerson('Cy', { x: 288 });
const PEOPLE = [ANA, BEN, CY];
const RELATIONS = [createRelation('Ana', 'parent', 'Ben'), createRelation('Ben', 'conflict', 'Cy')];

const listRecords = (kind) => requireSyncEngine().repository.cache.getRecords(kind);
const findPersonRecord = (name) => listRecords('genogramPerson').find(({ data }) => data.name === name);
const pressControl = async (name, role = 'button') =>
  fireEventAsync.press((await screen.findAllByRole(role, { name })).at(-1));

const saveForm = async () => {
  await pressControl('Save');
  await waitFor(() => expect(screen.queryAllByLabelText('Save').length).toBe(0));
};

const getViewPoint = (point) => {
  const { x, y, scale } = getFittedViewport(getDiagramBounds(PEOPLE), VISIBLE_SIZE);
  return { x: x + point.x * scale, y: y + point.y * scale };
};

const fireGesture = (testId, events) => act(async () => fireGestureHandler(getByGestureTestId(testId), events));

const firePan = (start, end, endState = State.END) =>
  fireGesture('genogram-pan', [
    { state: State.BEGAN, ...getViewPoint(start) },
    { state: State.ACTIVE, ...getViewPoint(start), translationX: 0 },
    { state: State.ACTIVE, ...getViewPoint(end), translationX: getViewPoint(end).x - getViewPoint(start).x },
    { state: endState, ...getViewPoint(end), velocityX: 0 }
  ]);

const renderGenogram = async ({ people = PEOPLE, relations = RELATIONS, hasScreenReader = false } = {}) => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(hasScreenReader);
  const services = await renderScreen(GenogramScreen);
  await screen.findByText('See what runs in your family');
  await act(() =>
    writeRecords([
      ...people.map((data) => ({ kind: 'genogramPerson', id: data.id, data })),
      ...relations.map((data) => ({ kind: 'genogramRelation', id: data.id, data }))
    ])
  );
  return services;
};

const renderCanvas = async (selectedPerson?) => {
  const services = await renderGenogram();
  const { onLayout } = (await screen.findByTestId('genogram-visible-area')).props;
  await act(async () => onLayout({ nativeEvent: { layout: VISIBLE_SIZE } }));
  if (selectedPerson) await fireGesture('genogram-tap', [getViewPoint(selectedPerson)]);
  return services;
};

beforeAll(() => {
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockImplementation(async (uri) =>
      Skia.Data.fromBytes(readFileSync(`node_modules/@expo-google-fonts/lato/700Bold/${uri}`))
    );
});

describe('an empty genogram', () => {
  it('starts with the user', async () => {
    await renderGenogram({ people: [], relations: [] });
    await pressControl('Start with me');
    await saveForm();
    expect(findPersonRecord('Test User').data.isSelf).toBe(true);
  });
});

describe('the canvas', () => {
  it('stores the position where a person is dropped', async () => {
    await renderCanvas();
    await firePan(BEN, { x: 243, y: 200 });
    await waitFor(() => expect(findPersonRecord('Ben').data).toMatchObject({ x: 240, y: 192 }));
  });

  it('stores nothing when the system cancels a drag', async () => {
    await renderCanvas();
    await firePan(BEN, { x: 240, y: 192 }, State.CANCELLED);
    expect(findPersonRecord('Ben').data.x).toBe(BEN.x);
  });

  it('pans from an empty point', async () => {
    await renderCanvas();
    await firePan({ x: 0, y: 192 }, { x: 50, y: 192 });
    const { transform } = screen.UNSAFE_getByType(Group).props;
    await waitFor(() => expect(transform.get()[0].translateX).toBeCloseTo(getViewPoint({ x: 50, y: 0 }).x));
  });

  it('undoes a move without reverting notes that changed meanwhile', async () => {
    await renderCanvas();
    await firePan(BEN, { x: 240, y: 192 });
    await act(() => updateRecord('genogramPerson', 'Ben', (person) => ({ ...person, notes: 'From the tablet' })));
    await pressControl('Undo');
    await waitFor(() => expect(findPersonRecord('Ben').data).toMatchObject({ x: BEN.x, notes: 'From the tablet' }));
  });

  it('redoes an undone move', async () => {
    await renderCanvas();
    await firePan(BEN, { x: 240, y: 192 });
    await pressControl('Undo');
    await pressControl('Redo');
    await waitFor(() => expect(screen.getByLabelText('Undo')).toBeEnabled());
    expect(findPersonRecord('Ben').data.x).toBe(240);
  });

  it('names the cause when a relation would make somebody their own ancestor', async () => {
    await renderCanvas(ANA);
    await pressControl('Connect');
    await fireGesture('genogram-tap', [getViewPoint(BEN)]);
    await pressControl('Parent', 'radio');
    await pressControl('Save');
    expect(await screen.findByText('This connection would make someone their own ancestor.')).toBeOnTheScreen();
  });

  it('shares a PNG file', async () => {
    const { fileSharing } = await renderCanvas();
    await pressControl('Export as an image');
    await waitFor(() => expect(fileSharing.shareFile).toHaveBeenCalled());
    expect(String.fromCharCode(...fileSharing.shareFile.mock.calls[0][0].content.slice(1, 4))).toBe('PNG');
  });
});

describe('the person form', () => {
  it('keeps the typed text when the sheet is dismissed', async () => {
    await renderCanvas(ANA);
    await pressControl('Edit');
    await enterText('Notes', 'Sang in a choir');
    await pressControl('Close');
    await pressControl('Edit');
    expect(await screen.findByDisplayValue('Sang in a choir')).toBeOnTheScreen();
  });

  it('keeps how a new relative is related when the sheet is dismissed', async () => {
    await renderCanvas(ANA);
    await pressControl('Add child');
    await enterText('Name', 'Dee');
    await pressControl('Adoption', 'radio');
    await pressControl('Close');
    await pressControl('Add child');
    await saveForm();
    const relation = listRecords('genogramRelation').find(({ data }) => data.toId === findPersonRecord('Dee').id);
    expect(relation.data.parentType).toBe('adoptive');
  });

  it('keeps notes that changed while it was open as an earlier version', async () => {
    await renderCanvas(ANA);
    await pressControl('Edit');
    await enterText('Notes', 'From the phone');
    await act(() => updateRecord('genogramPerson', 'Ana', (person) => ({ ...person, notes: 'From the tablet' })));
    await saveForm();
    expect(findPersonRecord('Ana')).toMatchObject({
      data: { notes: 'From the phone' },
      earlierVersions: [{ data: { notes: 'From the tablet' } }]
    });
  });

  it('says so when the device cannot store the person', async () => {
    const { storage } = await renderCanvas(ANA);
    await pressControl('Add child');
    await enterText('Name', 'Dee');
    jest.spyOn(storage, 'setItems').mockRejectedValue(new Error('database or disk is full'));
    await pressControl('Save');
    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  });
});

describe('the list, with a screen reader', () => {
  it('restores a deleted person and their relations on undo', async () => {
    await renderGenogram({ hasScreenReader: true });
    await pressControl(/^Ben/);
    await pressControl('Delete person');
    await pressControl('Delete');
    await screen.findByText('2 people, 0 connections');
    await pressControl('Undo');
    expect(await screen.findByText('3 people, 2 connections')).toBeOnTheScreen();
  });

  it('connects two people', async () => {
    await renderGenogram({ hasScreenReader: true });
    await pressControl(/^Ana/);
    await pressControl('Connect');
    await pressControl(/^Cy/);
    await pressControl('Distant', 'radio');
    await saveForm();
    expect(listRecords('genogramRelation').at(-1).data).toMatchObject({ fromId: 'Ana', toId: 'Cy', kind: 'distant' });
  });

  it('shows only the people with the highlighted trait', async () => {
    await renderGenogram({ hasScreenReader: true });
    await pressControl('Worrier · 2', 'checkbox');
    expect(screen.queryByText('Cy')).not.toBeOnTheScreen();
    expect(screen.getByText('Ben')).toBeOnTheScreen();
  });

  it('explains the person limit before anything is typed', async () => {
    const people = Array.from({ length: MAX_PERSON_COUNT }, (_, index) => createPerson(`Person ${index}`));
    await renderGenogram({ people, relations: [], hasScreenReader: true });
    await pressControl('Add person');
    expect(screen.getByText(/holds up to 200 people/)).toBeOnTheScreen();
  });
});
