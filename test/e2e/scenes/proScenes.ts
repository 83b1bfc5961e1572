import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../support/actions';
import {
  fillField,
  FREE_SAMPLE,
  FRESH_INSTALL,
  getVisibleText,
  PRO_SAMPLE,
  type Scene,
} from './scene';

const PRO_FRESH_INSTALL = { ...FRESH_INSTALL, plan: 'lifetime' } as const;

async function openPicker(page: Page) {
  await pressButton(page, 'New visit');
  await pressButton(page, 'Pick on map');
}

async function dropPinAtCenter(page: Page) {
  await openPicker(page);
  await getVisibleText(page, 'Move the map').waitFor();
  await pressButton(page, 'Drop a pin in the middle');
}

async function saveVisitAtCenter(page: Page, name: string) {
  await dropPinAtCenter(page);
  await getVisibleText(page, 'Tap the map to move the pin').waitFor();
  await fillField(page, 'Name', name);
  await pressButton(page, 'Use this place');
  await pressButton(page, 'Save visit');
  await page.getByRole('button', { name: 'Delete visit' }).waitFor();
  await page.reload();
}

async function openPreviousYear(page: Page, tabName: string) {
  await openTab(page, tabName);
  await page
    .getByRole('heading', { name: 'Places' })
    .waitFor({ state: 'hidden' });
  await pressButton(page, 'Previous year');
}

async function openExport(page: Page) {
  await openPreviousYear(page, 'Insights');
  await pressButton(page, 'Export year');
}

export const PRO_SCENES: Scene[] = [
  {
    name: 'pick-on-map',
    parameters: FRESH_INSTALL,
    open: dropPinAtCenter,
    readyText: 'Tap the map to move the pin',
  },
  {
    name: 'pick-on-map-denied-offline',
    parameters: { ...FRESH_INSTALL, location: 'denied', network: 'offline' },
    open: openPicker,
    readyText: 'Location is optional',
  },
  {
    name: 'pick-on-map-no-address',
    parameters: { ...FRESH_INSTALL, geocoder: 'failing' },
    open: dropPinAtCenter,
    readyText: 'No address found',
  },
  {
    name: 'map',
    parameters: PRO_SAMPLE,
    open: page => openPreviousYear(page, 'Map'),
    readyText: /^\d\.\d$/,
  },
  {
    name: 'map-offline',
    parameters: { ...PRO_SAMPLE, network: 'offline' },
    open: page => openTab(page, 'Map'),
    readyText: 'Your pins still show',
  },
  {
    name: 'map-unpinned-places',
    parameters: PRO_SAMPLE,
    async open(page) {
      await openTab(page, 'Map');
      await pressButton(page, 'All years');
      await pressButton(page, /not on map/);
    },
    readyText: 'Add pin',
  },
  {
    name: 'map-cluster-places',
    // Without location, the second picker opens on the first pin.
    parameters: { ...PRO_FRESH_INSTALL, location: 'denied' },
    async open(page) {
      await saveVisitAtCenter(page, 'Market Dumplings');
      await saveVisitAtCenter(page, 'Market Tacos');
      await openTab(page, 'Map');
      await pressButton(page, 'Group of 2 places');
    },
    readyText: 'Places here',
  },
  {
    name: 'map-empty',
    parameters: PRO_FRESH_INSTALL,
    open: page => openTab(page, 'Map'),
    readyText: 'No visits in this year',
  },
  {
    name: 'map-locked',
    parameters: FREE_SAMPLE,
    open: page => openTab(page, 'Map'),
    readyText: 'Upgrade',
  },
  {
    name: 'insights',
    parameters: PRO_SAMPLE,
    open: page => openPreviousYear(page, 'Insights'),
    readyText: 'Top 5 dishes',
  },
  {
    name: 'insights-end',
    parameters: PRO_SAMPLE,
    async open(page) {
      await openPreviousYear(page, 'Insights');
      await page
        .getByRole('button', { name: 'Export year' })
        .evaluate(button => button.scrollIntoView());
    },
    readyText: 'Most visited',
  },
  {
    name: 'insights-empty',
    parameters: PRO_FRESH_INSTALL,
    open: page => openTab(page, 'Insights'),
    readyText: 'No visits in this year',
  },
  {
    name: 'insights-locked',
    parameters: FREE_SAMPLE,
    open: page => openTab(page, 'Insights'),
    readyText: 'Upgrade',
  },
  {
    name: 'export',
    parameters: PRO_SAMPLE,
    open: openExport,
    readyText: 'Paper size',
  },
  {
    name: 'export-offline',
    parameters: { ...PRO_SAMPLE, network: 'offline' },
    open: openExport,
    readyText: 'without the map',
  },
];
