import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { openTab, pickBackup, pressButton } from '../support/actions';
import { FREE_SAMPLE, FRESH_INSTALL, PRO_SAMPLE, type Scene } from './scene';

const BACKUP = readFileSync('test/fixtures/backups/version-1.json', 'utf8');

function openPaywall(page: Page) {
  return pressButton(page, 'New visit');
}

async function buyAnnualPlan(page: Page) {
  await openPaywall(page);
  await pressButton(page, 'Buy Annual');
}

async function openSettingsRow(page: Page, name: string) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'paywall',
    parameters: FREE_SAMPLE,
    open: openPaywall,
    readyText: 'Buy Annual',
  },
  {
    name: 'paywall-loading',
    parameters: { ...FREE_SAMPLE, billing: 'slow' },
    open: openPaywall,
    readyText: 'Platenote Pro',
  },
  {
    name: 'paywall-unreachable',
    parameters: { ...FREE_SAMPLE, billing: 'unreachable' },
    open: openPaywall,
    readyText: 'Try again',
  },
  {
    name: 'paywall-pending',
    parameters: { ...FREE_SAMPLE, billing: 'pending' },
    open: buyAnnualPlan,
    readyText: /pending|approv/i,
  },
  {
    name: 'settings-free',
    parameters: FRESH_INSTALL,
    open: page => openTab(page, 'Settings'),
    readyText: 'Free plan',
  },
  {
    name: 'settings-pro',
    parameters: PRO_SAMPLE,
    open: page => openTab(page, 'Settings'),
    readyText: /^Annual$/,
  },
  {
    name: 'privacy',
    parameters: FRESH_INSTALL,
    open: page => openSettingsRow(page, 'Privacy statement'),
    readyText: /geocod|coordinates/i,
  },
  {
    name: 'terms',
    parameters: FRESH_INSTALL,
    open: page => openSettingsRow(page, 'Terms of use'),
    readyText: /^Terms$/,
  },
  {
    name: 'delete-all-data',
    parameters: PRO_SAMPLE,
    open: page => openSettingsRow(page, 'Delete all data'),
    readyText: 'Erase your log?',
  },
  {
    name: 'restore-summary',
    parameters: FRESH_INSTALL,
    open: page => pickBackup(page, BACKUP),
    readyText: 'What will change',
  },
  {
    name: 'restore-result',
    parameters: FRESH_INSTALL,
    async open(page) {
      await pickBackup(page, BACKUP);
      await pressButton(page, 'Restore');
    },
    readyText: 'Backup restored',
  },
  {
    name: 'restore-refused',
    parameters: FRESH_INSTALL,
    open: page => pickBackup(page, BACKUP.slice(0, BACKUP.length / 2)),
    readyText: 'Choose another file',
  },
];
