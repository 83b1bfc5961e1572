import { screen } from '@testing-library/react-native';
import { saveDraft } from '../../src/db/repositories/draft.repository';
import { getLogCounts } from '../../src/db/repositories/log.repository';
import {
  getLastMapRegion,
  saveLastMapRegion,
} from '../../src/db/repositories/map.repository';
import { getStreetRegion } from '../../src/domain/places';
import { createVisitFormValues } from '../../src/domain/visitForm';
import { createLogWithVisits, findPaywall } from '../support/billingActions';
import { createLog } from '../support/logBuilders';
import { renderApp } from '../support/renderApp';
import {
  deleteAllData,
  fillField,
  openTab,
  pressButton,
} from '../support/userActions';

async function typeConfirmation(text: string) {
  await openTab('Settings');
  await pressButton('Delete all data');
  await fillField('Type DELETE to confirm', text);
}

test.each(['DELETE', 'delete', ' Delete '])(
  'typing "%s" enables the button',
  async text => {
    await renderApp();

    await typeConfirmation(text);

    expect(
      screen.getByRole('button', { name: 'Delete all data' }),
    ).toBeEnabled();
  },
);

test.each(['', 'DELET', 'delete all'])(
  'typing "%s" leaves the button disabled',
  async text => {
    await renderApp();

    await typeConfirmation(text);

    expect(
      screen.getByRole('button', { name: 'Delete all data' }),
    ).toBeDisabled();
  },
);

test('says first what is erased and what is kept', async () => {
  await renderApp({ log: createLogWithVisits(3) });

  await typeConfirmation('');

  expect(await screen.findByText(/^1 place and 3 visits/)).toBeOnTheScreen();
  expect(
    screen.getByText(/^Your plan and the count of free visits/),
  ).toBeOnTheScreen();
});

test('leaves none of the user’s text in the database file', async () => {
  const log = createLog([
    {
      name: 'Quokka Grill',
      address: '1 Quokka Street',
      locality: 'Quokkaton',
      visits: [
        {
          companion: 'Aunt Quokka',
          notes: 'quokka '.repeat(570),
          dishes: [{ name: 'Quokka cake' }],
        },
      ],
    },
  ]);
  const { database } = await renderApp({ log });
  await saveDraft(database, {
    place: { kind: 'existing', placeId: log.places[0]!.id },
    values: { ...createVisitFormValues(), notes: 'Quokka draft' },
  });
  const containsUserText = () =>
    /quokka/i.test(Buffer.from(database.exportFile()).toString('latin1'));
  expect(containsUserText()).toBe(true);

  await deleteAllData();

  expect(containsUserText()).toBe(false);
});

test('erases the last map region', async () => {
  const { database } = await renderApp();
  await saveLastMapRegion(
    database,
    getStreetRegion({ latitude: 53.8, longitude: -1.55 }),
  );

  await deleteAllData();

  expect(await getLastMapRegion(database)).toBeNull();
});

test('erases exported files in the cache', async () => {
  const { files } = await renderApp();
  await files.writeCacheFile({
    name: 'log.csv',
    mimeType: 'text/csv',
    text: 'Noodle Corner',
  });

  await deleteAllData();

  expect(files.cachedFiles.size).toBe(0);
});

test('no screen shows the old log, even if its next query fails', async () => {
  const app = await renderApp({
    plan: 'lifetime',
    log: createLogWithVisits(3),
  });
  await openTab('Insights');
  await screen.findByText('Special 1');
  await deleteAllData();
  await app.waitForIdle();
  app.database.failStatement(/SELECT/);

  await openTab('Insights');

  expect(
    screen.queryByText(/Noodle Corner|Special/, {
      includeHiddenElements: true,
    }),
  ).toBeNull();
});

test('a free user who had used 3 visits still meets the Paywall', async () => {
  await renderApp({ log: createLogWithVisits(3) });
  await deleteAllData();

  await pressButton('New visit');

  expect(await findPaywall()).toBeOnTheScreen();
});

test('keeps the cached plan', async () => {
  const { billing, restartApp } = await renderApp({ plan: 'lifetime' });
  billing.setState({ mode: 'unreachable' });
  await deleteAllData();

  await restartApp();
  await openTab('Settings');

  expect(await screen.findByText('Lifetime')).toBeOnTheScreen();
});

test('a failed deletion shows an error and keeps the log', async () => {
  const { database } = await renderApp({ log: createLogWithVisits(3) });
  await typeConfirmation('DELETE');
  database.failStatement(/DELETE FROM place/);

  await pressButton('Delete all data');

  expect(
    await screen.findByText(/^Couldn’t finish deleting/),
  ).toBeOnTheScreen();
  expect(await getLogCounts(database)).toMatchObject({ visitCount: 3 });
});
