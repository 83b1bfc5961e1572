import { act, screen, userEvent } from '@testing-library/react-native';
import { Mutex } from 'es-toolkit/promise';
import { BackHandler } from 'react-native';
import {
  getLogCounts,
  readLog,
} from '../../src/db/repositories/log.repository';
import type { SqlConnection } from '../../src/services/database.service';
import { readBackupFixture, readFixtureLog } from '../support/backupFiles';
import { createTestDatabase } from '../support/createTestDatabase';
import { sortLog } from '../support/logBuilders';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const BACKUP_FILE = { name: 'backup.json', text: readBackupFixture() };
const TRUNCATED_FILE = { ...BACKUP_FILE, text: BACKUP_FILE.text.slice(0, 900) };

/** Picks `file` from the empty Places screen, or from Settings if there is a log. */
async function pickBackup(options: RenderAppOptions = {}, file = BACKUP_FILE) {
  const app = await renderApp(options);
  app.files.setPickedFile(file);
  if (options.log) {
    await userEvent.press(screen.getByLabelText('Settings'));
  }
  await pressButton('Restore a backup');
  return app;
}

test('restores from the empty Places screen, which then lists the places', async () => {
  await pickBackup();

  await pressButton('Restore');
  expect(await screen.findByLabelText('Visits added: 3')).toBeOnTheScreen();
  await pressButton('Done');

  expect(await screen.findByText('Café Lumière')).toBeOnTheScreen();
});

test('counts the visits to add, replace and keep before writing anything', async () => {
  const log = readFixtureLog();
  log.visits = log.visits
    .filter(visit => visit.date !== '2026-12-31')
    .map(visit => ({ ...visit, updatedAt: '2026-06-01T00:00:00.000Z' }));

  const { database } = await pickBackup({ log });

  expect(await screen.findByLabelText('Visits to add: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Visits to replace: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Visits to keep: 1')).toBeOnTheScreen();
  expect(sortLog(await readLog(database))).toEqual(sortLog(log));
});

test('says that deleted visits return', async () => {
  await pickBackup();

  expect(await screen.findByText(/^Deleted visits return/)).toBeOnTheScreen();
});

test.each([
  ['free', 1],
  ['lifetime', 0],
] as const)(
  'on the %s plan, shows %i notice about the visit limit',
  async (plan, expectedCount) => {
    await pickBackup({ plan });
    await screen.findByRole('button', { name: 'Restore' });

    expect(screen.queryAllByText(/Restored visits count towards/)).toHaveLength(
      expectedCount,
    );
  },
);

test('restored visits use up the free plan', async () => {
  await pickBackup();
  await pressButton('Restore');
  await pressButton('Done');

  await userEvent.press(screen.getByLabelText('Settings'));

  expect(await screen.findByText(/3 of 3 free visits/)).toBeOnTheScreen();
});

test('offers no restore when the log already has everything', async () => {
  await pickBackup({ log: readFixtureLog() });

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('stays on the screen when the picker is cancelled', async () => {
  const { waitForIdle } = await renderApp();

  await pressButton('Restore a backup');
  await waitForIdle();

  expect(screen.getByRole('button', { name: 'New visit' })).toBeOnTheScreen();
});

test('reports a picker that fails', async () => {
  const { files } = await renderApp();
  jest.spyOn(files, 'pickFile').mockRejectedValue(new Error('No provider'));

  await pressButton('Restore a backup');

  expect(await screen.findByText('Couldn’t open the file')).toBeOnTheScreen();
});

test('names the cause of a refusal and leaves the log untouched', async () => {
  const { database } = await pickBackup({}, TRUNCATED_FILE);

  expect(
    await screen.findByText('This file is incomplete or damaged'),
  ).toBeOnTheScreen();
  expect(await getLogCounts(database)).toMatchObject({ placeCount: 0 });
});

test('accepts another file after a refusal', async () => {
  const { files } = await pickBackup({}, TRUNCATED_FILE);
  files.setPickedFile(BACKUP_FILE);

  await pressButton('Choose another file');

  expect(await screen.findByLabelText('Visits to add: 3')).toBeOnTheScreen();
});

test('reports a failed write, and restores on the next attempt', async () => {
  const { database } = await pickBackup();
  database.failStatement(/^INSERT INTO dish/);

  await pressButton('Restore');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /your log hasn’t changed/,
  );
  await pressButton('Restore');

  expect(await screen.findByLabelText('Visits added: 3')).toBeOnTheScreen();
});

/** Returns a database whose dish inserts wait until `resumeWrites` is called. */
async function createPausedDatabase() {
  const database = await createTestDatabase();
  const mutex = new Mutex();
  await mutex.acquire();

  async function openConnection(): Promise<SqlConnection> {
    const connection = await database.openConnection();
    return {
      ...connection,
      async execute(sql, parameters) {
        if (sql.startsWith('INSERT INTO dish')) {
          await mutex.acquire();
        }
        return connection.execute(sql, parameters);
      },
    };
  }

  return {
    database: { ...database, openConnection },
    resumeWrites: () => mutex.release(),
  };
}

test('ignores the back button while restoring', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { database, resumeWrites } = await createPausedDatabase();
  await pickBackup({ database });
  await pressButton('Restore');
  await screen.findByRole('progressbar', { name: /^Restoring/ });

  act(() => {
    addBackListener.mock.calls.forEach(([, onBackPress]) =>
      onBackPress({ type: 'hardwareBackPress', timeStamp: 0 }),
    );
  });
  resumeWrites();

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});
