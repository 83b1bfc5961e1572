import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { generateLog } from '../../dev/datasets/generateLog';
import type { Log } from '../../src/domain/types';
import { createBackupFile } from '../../src/export/backup/createBackupFile';
import { sortLog } from '../support/logBuilders';
import { pickBackup } from './support/actions';
import { expect, test } from './support/fixtures';

async function saveBackup(page: Page): Promise<string> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save a backup' }).click();
  await page.getByRole('button', { name: 'OK' }).click();
  return readFile(await (await download).path(), 'utf8');
}

function parseLog(backupText: string): Log {
  return sortLog(JSON.parse(backupText));
}

/** Resolves to the distinct progress values that were on screen at a frame, once the bar has gone. */
function recordPaintedProgress(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const values = new Set<string>();
    let value: string | null | undefined;
    do {
      await new Promise(requestAnimationFrame);
      value = document
        .querySelector('[role="progressbar"][aria-label^="Restoring"]')
        ?.getAttribute('aria-valuenow');
      if (value) {
        values.add(value);
      }
    } while (value || values.size === 0);
    return [...values];
  });
}

test('a backup restores the whole log on a fresh install', async ({
  page,
  openApp,
}) => {
  await openApp({ dataset: 'sample' });
  const backupText = await saveBackup(page);
  await openApp({ dataset: 'empty' });

  await pickBackup(page, backupText);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.reload();

  expect(parseLog(await saveBackup(page))).toEqual(parseLog(backupText));
});

test('20,000 visits restore with visible progress', async ({
  page,
  openApp,
}) => {
  const log = generateLog({ visitCount: 20_000, seed: 7 });
  await openApp({ dataset: 'empty' });
  await pickBackup(page, createBackupFile(log, new Date()).text);

  const [progressValues] = await Promise.all([
    recordPaintedProgress(page),
    page.getByRole('button', { name: 'Restore', exact: true }).click(),
  ]);

  expect(progressValues.length).toBeGreaterThan(10);
  await expect(page.getByLabel('Visits added: 20,000')).toBeVisible();
});
