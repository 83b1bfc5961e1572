import { screen } from '@testing-library/react-native';
import {
  getLogCounts,
  readLog,
} from '../../src/db/repositories/log.repository';
import { createLog, type VisitOutline } from '../support/logBuilders';
import { renderApp } from '../support/renderApp';
import { pressAlertButton, setSliderScore } from '../support/standInActions';
import {
  fillField,
  pressBack,
  pressButton,
  saveVisit,
  withinDishCard,
} from '../support/userActions';

async function renderVisitDetail(visit: VisitOutline = {}) {
  const log = createLog([
    {
      name: 'Noodle Corner',
      visits: [
        {
          companion: 'Sam',
          notes: 'Window seat',
          dishes: [
            { name: 'Dan dan', food: 8, vibe: 6, value: 9 },
            { name: 'Wontons', food: 10, vibe: 7, value: 10 },
          ],
          ...visit,
        },
      ],
    },
    { id: 'lina', name: 'Lina' },
  ]);
  const app = await renderApp({ log });
  await pressButton(/Noodle Corner/);
  await pressButton(/with Sam/);
  await screen.findByRole('button', { name: 'Delete visit' });
  return app;
}

async function openEditor() {
  await pressButton('Edit');
  await screen.findByRole('button', { name: 'Save visit' });
}

test('shows the companion and notes', async () => {
  await renderVisitDetail();

  expect(screen.getByText('Sam')).toBeOnTheScreen();
  expect(screen.getByText('Window seat')).toBeOnTheScreen();
});

test('shows the visit’s averages', async () => {
  await renderVisitDetail();

  expect(
    screen.getByRole('img', {
      name: 'Overall 8.3: food 9.0, vibe 6.5, value 9.5',
    }),
  ).toBeOnTheScreen();
});

test('a visit without dishes has no scores', async () => {
  await renderVisitDetail({ dishes: [] });

  expect(screen.getByRole('img', { name: 'No scores' })).toBeOnTheScreen();
});

test('an edited score shows on returning to the visit', async () => {
  await renderVisitDetail();
  await openEditor();

  await setSliderScore(withinDishCard(1).getByLabelText('Food'), 0);
  await saveVisit();

  expect(
    await screen.findByLabelText('Dan dan, overall 5.0'),
  ).toBeOnTheScreen();
});

test('editing uses no free visit', async () => {
  const { database } = await renderVisitDetail();
  await openEditor();

  await saveVisit();

  expect((await getLogCounts(database)).visitsEverCreated).toBe(1);
});

test('a visit dated ahead of today can still be edited', async () => {
  await renderVisitDetail({ date: '2999-01-01' });
  await openEditor();

  await fillField('Notes', 'Crossed the date line');
  await saveVisit();

  expect(await screen.findByText('Crossed the date line')).toBeOnTheScreen();
});

test('moving a visit to another place keeps the other edits', async () => {
  const { database } = await renderVisitDetail();
  await openEditor();
  await fillField('Notes', 'Wrong place');

  await pressButton('Change place');
  await pressButton(/Lina/);
  await saveVisit();

  expect((await readLog(database)).visits).toMatchObject([
    { placeId: 'lina', notes: 'Wrong place' },
  ]);
});

test('discarding an edit leaves the visit unchanged', async () => {
  await renderVisitDetail();
  await openEditor();
  await fillField('Notes', 'Changed');

  await pressBack();
  await pressAlertButton('Discard');

  expect(await screen.findByText('Window seat')).toBeOnTheScreen();
});

test('a place whose last visit is deleted stays, with "No visits"', async () => {
  await renderVisitDetail();

  await pressButton('Delete visit');
  await pressAlertButton('Delete');

  expect(
    await screen.findByRole('heading', { name: 'No visits' }),
  ).toBeOnTheScreen();
});
