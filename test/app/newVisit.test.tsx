import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  getLogCounts,
  readLog,
} from '../../src/db/repositories/log.repository';
import { getToday } from '../../src/domain/dates';
import { createLog } from '../support/logBuilders';
import { renderApp } from '../support/renderApp';
import {
  pickDate,
  pressAlertButton,
  setSliderScore,
} from '../support/standInActions';
import {
  addDish,
  fillField,
  pressBack,
  pressButton,
  saveVisit,
  startVisitAtNewPlace,
} from '../support/userActions';

const DAN_DAN_SCORES = { food: 8, vibe: 6, value: 9 };

async function renderVisitForm() {
  const app = await renderApp();
  await startVisitAtNewPlace('Noodle Corner');
  await screen.findByRole('button', { name: 'Save visit' });
  return app;
}

test('acceptance check 1: a fresh install shows "No places yet" and asks for no permission', async () => {
  const { location } = await renderApp();

  expect(screen.getByText('No places yet')).toBeOnTheScreen();
  expect(location.getPermissionRequestCount()).toBe(0);
});

test('acceptance check 2: a manual visit shows its dish overall and lists its place', async () => {
  await renderVisitForm();
  await addDish('Dan dan', DAN_DAN_SCORES);

  await saveVisit();

  expect(screen.getByLabelText('Dan dan, overall 7.7')).toBeOnTheScreen();
  await pressBack();
  expect(await screen.findByText('1 place · 1 visit')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /Noodle Corner/ }),
  ).toBeOnTheScreen();
});

test('acceptance check 7: the slider stops at 10', async () => {
  await renderVisitForm();
  await addDish('Dan dan');

  await setSliderScore(screen.getByRole('slider', { name: 'Food' }), 11);

  expect(screen.getByRole('slider', { name: 'Food' })).toHaveAccessibilityValue(
    { now: 10 },
  );
});

test('acceptance check 7: a future date shows its error and disables Save', async () => {
  await renderVisitForm();

  await pressButton('Date, Today');
  await pickDate('2999-01-01');

  expect(
    await screen.findByText("Date can't be in the future"),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save visit' })).toBeDisabled();
});

test('a saved visit is listed after a restart', async () => {
  const { restartApp } = await renderVisitForm();
  await saveVisit();

  await restartApp();

  expect(
    screen.getByRole('button', { name: /Noodle Corner/ }),
  ).toBeOnTheScreen();
});

test('a visit defaults to today, with no companion or notes', async () => {
  const { database } = await renderVisitForm();

  await saveVisit();

  expect((await readLog(database)).visits).toMatchObject([
    { date: getToday(), companion: null, notes: null },
  ]);
});

test('saving plays the success haptic', async () => {
  const { haptics } = await renderVisitForm();

  await saveVisit();

  expect(haptics.playedFeedback).toEqual(['success']);
});

test('tapping Save twice saves one visit', async () => {
  const { database, waitForIdle } = await renderVisitForm();
  const saveButton = screen.getByRole('button', { name: 'Save visit' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await waitForIdle();

  expect(await getLogCounts(database)).toEqual({
    placeCount: 1,
    visitCount: 1,
    visitsEverCreated: 1,
  });
});

test('a scored dish without a name blocks saving with a message at the field', async () => {
  const { database } = await renderVisitForm();
  await addDish('', DAN_DAN_SCORES);

  await pressButton('Save visit');

  expect(await screen.findByText('Enter a dish name')).toBeOnTheScreen();
  expect((await readLog(database)).visits).toEqual([]);
});

test('shows the character count before the limit is reached', async () => {
  await renderVisitForm();

  await fillField('Companion', 'a'.repeat(70));

  expect(screen.getByText('70 / 80')).toBeOnTheScreen();
});

test('keeps text that is over the limit, and reports it', async () => {
  await renderVisitForm();

  await fillField('Companion', 'a'.repeat(81));

  expect(
    await screen.findByText('Use 80 characters or fewer'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Companion')).toHaveDisplayValue('a'.repeat(81));
});

test.each([
  /^INSERT INTO place/,
  /^INSERT INTO visit/,
  /^INSERT INTO dish/,
  /SET visits_ever_created/,
  /^COMMIT/,
])(
  'a failure at %s leaves the log unchanged and the form on screen',
  async statement => {
    const { database } = await renderVisitForm();
    await addDish('Dan dan');
    database.failStatement(statement);

    await pressButton('Save visit');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('Dan dan');
    expect(await getLogCounts(database)).toEqual({
      placeCount: 0,
      visitCount: 0,
      visitsEverCreated: 0,
    });
  },
);

test('saving again after a failure succeeds', async () => {
  const { database } = await renderVisitForm();
  await addDish('Dan dan');
  database.failStatement(/^COMMIT/);
  await pressButton('Save visit');
  await screen.findByText(/Couldn’t save/);

  await saveVisit();

  expect((await readLog(database)).dishes).toMatchObject([{ name: 'Dan dan' }]);
});

test('an abandoned flow leaves no place behind', async () => {
  const { database } = await renderVisitForm();

  await pressBack();
  await pressBack();
  await pressAlertButton('Discard');
  await pressButton('Cancel');

  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  expect((await readLog(database)).places).toEqual([]);
});

test.each(['   ', '\u200B'])('a name of %j is missing', async name => {
  await renderApp();

  await startVisitAtNewPlace(name);

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});

test('a search with no match offers to add that name', async () => {
  await renderApp();
  await pressButton('New visit');
  await fillField('Search your places', ' Bao Bar ');

  await pressButton('Add “Bao Bar”');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Bao Bar');
});

test('the form shows how many free visits are left', async () => {
  await renderApp({ log: createLog([{ name: 'Lina', visits: [{}, {}] }]) });
  await pressButton(/Lina/);

  await pressButton('New visit here');

  expect(await screen.findByText(/1 free visit left/)).toBeOnTheScreen();
});

test('changing the place keeps what was entered', async () => {
  const { database } = await renderApp({
    log: createLog([{ name: 'Lina' }, { id: 'bao', name: 'Bao Bar' }]),
  });
  await pressButton(/Lina/);
  await pressButton('New visit here');
  await fillField('Notes', 'Window seat');

  await pressButton('Change place');
  await pressButton(/Bao Bar/);
  await saveVisit();

  expect((await readLog(database)).visits).toMatchObject([
    { placeId: 'bao', notes: 'Window seat' },
  ]);
});

describe('the duplicate prompt', () => {
  async function enterDuplicate() {
    const log = createLog([
      { name: "Rosa's", address: '1 High St', visits: [{}] },
    ]);
    const app = await renderApp({ log });
    await startVisitAtNewPlace('ROSA’S ');
    return app;
  }

  test('shows the existing place’s address', async () => {
    await enterDuplicate();

    expect(
      await screen.findByRole('alertdialog', { name: 'Use existing place?' }),
    ).toHaveTextContent(/1 High St/);
  });

  test.each([
    ['Use existing', 1],
    ['Add as new', 2],
  ])('"%s" ends with %i places', async (buttonName, placeCount) => {
    const { database } = await enterDuplicate();

    await pressAlertButton(buttonName);
    await saveVisit();

    expect(await getLogCounts(database)).toMatchObject({
      placeCount,
      visitCount: 2,
    });
  });

  test('"Cancel" returns to the typed name', async () => {
    await enterDuplicate();

    await pressAlertButton('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('ROSA’S ');
  });
});
