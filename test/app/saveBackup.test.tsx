import { screen, userEvent } from '@testing-library/react-native';
import { recordBackup } from '../../src/db/repositories/backup.repository';
import { readFixtureLog } from '../support/backupFiles';
import { createTestDatabase } from '../support/createTestDatabase';
import { sortLog } from '../support/logBuilders';
import { renderApp, type RenderAppOptions } from '../support/renderApp';
import { pressAlertButton } from '../support/standInActions';
import { deleteAllData, pressButton } from '../support/userActions';

const LOG = readFixtureLog();

async function openSettings(options: RenderAppOptions = { log: LOG }) {
  const app = await renderApp(options);
  await userEvent.press(screen.getByLabelText('Settings'));
  await app.waitForIdle();
  return app;
}

describe('Save a backup', () => {
  test('writes the whole log to the picked directory, on the free plan', async () => {
    const { files } = await openSettings();

    await pressButton(/Save a backup/);

    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
    expect(
      files.savedFiles.map(file => sortLog(JSON.parse(file.text))),
    ).toEqual([sortLog(LOG)]);
  });

  test('shows the date of the backup, also after a restart', async () => {
    const app = await openSettings();
    await pressButton(/Save a backup/);
    await pressAlertButton('OK');
    expect(await screen.findByText('Last saved today')).toBeOnTheScreen();

    await app.restartApp();
    await userEvent.press(screen.getByLabelText('Settings'));

    expect(await screen.findByText('Last saved today')).toBeOnTheScreen();
  });

  test('counts the visits that are newer than the last backup', async () => {
    const database = await createTestDatabase({ log: LOG });
    await recordBackup(database, '2026-06-01T12:00:00.000Z');

    await openSettings({ database });

    expect(
      screen.getByText(/^Last saved .+ 2 newer visits$/),
    ).toBeOnTheScreen();
  });

  test('records no backup when the picker is cancelled', async () => {
    const { files, waitForIdle } = await openSettings();
    jest.spyOn(files, 'pickDirectory').mockResolvedValue(null);

    await pressButton(/Save a backup/);
    await waitForIdle();

    expect(screen.getByText('No backup saved yet')).toBeOnTheScreen();
    expect(screen.queryByRole('alertdialog')).toBeNull();
  });

  test('reports a failed write, and records no backup', async () => {
    const { files, waitForIdle } = await openSettings();
    jest.spyOn(files, 'pickDirectory').mockResolvedValue({
      createFile: () => Promise.reject(new Error('ENOSPC')),
    });

    await pressButton(/Save a backup/);
    await screen.findByText('Couldn’t save the backup');
    await pressAlertButton('OK');
    await waitForIdle();

    expect(screen.getByText('No backup saved yet')).toBeOnTheScreen();
  });

  test('is disabled while the log is empty', async () => {
    await openSettings({});

    expect(
      screen.getByRole('button', { name: /Save a backup/ }),
    ).toBeDisabled();
  });
});

describe('Export as a spreadsheet', () => {
  test('shares a CSV file, on the free plan', async () => {
    const { sharing, waitForIdle } = await openSettings();

    await pressButton('Export as a spreadsheet');
    await waitForIdle();

    expect(sharing.sharedFiles).toEqual([
      {
        name: expect.stringMatching(/^platenote-visits-[\d-]{10}\.csv$/),
        mimeType: 'text/csv',
        text: expect.stringContaining(
          '2026-10-12,麺屋こがね,味噌ラーメン,9,5,8',
        ),
      },
    ]);
  });

  test('reports a failed write', async () => {
    const { files } = await openSettings();
    jest.spyOn(files, 'writeCacheFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export as a spreadsheet');

    expect(
      await screen.findByText('Couldn’t export the spreadsheet'),
    ).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  test('removes the cached copy of a shared spreadsheet', async () => {
    const { files, waitForIdle } = await openSettings();
    await pressButton('Export as a spreadsheet');
    await waitForIdle();
    expect(files.cachedFiles.size).toBe(1);

    await deleteAllData();

    expect(files.cachedFiles.size).toBe(0);
  });
});
