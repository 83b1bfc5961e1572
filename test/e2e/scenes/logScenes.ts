import type { Page } from '@playwright/test';
import { openVisitForm, pressButton } from '../support/actions';
import { fillField, FRESH_INSTALL, PRO_SAMPLE, type Scene } from './scene';

const LONG_NAME =
  'Ресторан «Пельменная №1» 一風堂 ร้านข้าวมันไก่ and the Very Long Family Dining Room';

function openPlace(page: Page) {
  return pressButton(page, /Noodle Corner/);
}

async function openVisit(page: Page) {
  await openPlace(page);
  await page
    .getByRole('button', { name: / with / })
    .first()
    .click();
}

async function openRepeatVisitForm(page: Page) {
  await openPlace(page);
  await pressButton(page, 'New visit here');
  await page
    .getByRole('button', { name: /^Order / })
    .first()
    .click();
}

async function openPlaceEditor(page: Page) {
  await openPlace(page);
  await pressButton(page, 'Edit');
}

async function openVisitEditor(page: Page) {
  await openVisit(page);
  await page.getByRole('button', { name: 'Delete visit' }).waitFor();
  await pressButton(page, 'Edit');
}

async function enterPlace(page: Page, name: string) {
  await pressButton(page, 'New visit');
  await pressButton(page, 'Add manually');
  await fillField(page, 'Name', name);
  await pressButton(page, 'Use this place');
}

async function saveLongVisit(page: Page) {
  await enterPlace(page, LONG_NAME);
  await fillField(page, 'Companion', LONG_NAME);
  await pressButton(page, 'Add dish');
  await fillField(page, 'Dish name', LONG_NAME);
  await pressButton(page, 'Save visit');
}

async function leaveChangedForm(page: Page) {
  await openRepeatVisitForm(page);
  await page
    .getByRole('link', { name: /back/i })
    .or(page.getByRole('button', { name: /back/i }))
    .click();
}

export const LOG_SCENES: Scene[] = [
  {
    name: 'places-empty',
    parameters: FRESH_INSTALL,
    readyText: 'No places yet',
  },
  { name: 'places', parameters: PRO_SAMPLE, readyText: 'Noodle Corner' },
  {
    name: 'places-search',
    parameters: PRO_SAMPLE,
    open: page => page.getByRole('searchbox').fill('sam leeds'),
    readyText: /^With /,
  },
  {
    name: 'places-no-results',
    parameters: PRO_SAMPLE,
    open: page => page.getByRole('searchbox').fill('xyzzy'),
    readyText: 'No matches',
  },
  {
    name: 'places-draft',
    parameters: PRO_SAMPLE,
    async open(page) {
      await leaveChangedForm(page);
      await pressButton(page, 'Keep draft');
      await page.getByRole('button', { name: 'New visit here' }).waitFor();
      await page.reload();
    },
    readyText: 'Unfinished visit',
  },
  {
    name: 'place-detail',
    parameters: PRO_SAMPLE,
    open: openPlace,
    readyText: 'Best dishes here',
  },
  {
    name: 'place-detail-long-name',
    parameters: FRESH_INSTALL,
    async open(page) {
      await saveLongVisit(page);
      await page.getByRole('link', { name: LONG_NAME }).click();
    },
    readyText: 'Add a pin',
  },
  {
    name: 'place-detail-from-search',
    parameters: PRO_SAMPLE,
    async open(page) {
      await page.getByRole('searchbox').fill('noodle mapo');
      await pressButton(page, /Noodle Corner.*Mapo/);
    },
    readyText: 'From your search',
  },
  {
    name: 'place-dishes',
    parameters: PRO_SAMPLE,
    async open(page) {
      await openPlace(page);
      await pressButton(page, 'See all dishes');
    },
    readyText: 'best first',
  },
  {
    name: 'place-delete',
    parameters: PRO_SAMPLE,
    async open(page) {
      await openPlace(page);
      await pressButton(page, 'Delete place');
    },
    readyText: 'will be deleted too',
  },
  {
    name: 'place-edit',
    parameters: PRO_SAMPLE,
    open: openPlaceEditor,
    readyText: 'Move pin',
  },
  {
    name: 'place-merge',
    parameters: PRO_SAMPLE,
    async open(page) {
      await openPlaceEditor(page);
      await pressButton(page, /Merge into/);
    },
    readyText: 'Which place stays?',
  },
  {
    name: 'visit-detail',
    parameters: PRO_SAMPLE,
    open: openVisit,
    readyText: /^Dishes$/,
  },
  {
    name: 'visit-detail-long-name',
    parameters: FRESH_INSTALL,
    open: saveLongVisit,
    readyText: '5.0',
  },
  {
    name: 'visit-detail-no-dishes',
    parameters: FRESH_INSTALL,
    async open(page) {
      await openVisitForm(page);
      await pressButton(page, 'Save visit');
    },
    readyText: 'Add dishes',
  },
  {
    name: 'visit-edit',
    parameters: PRO_SAMPLE,
    open: openVisitEditor,
    readyText: 'Save visit',
  },
  {
    name: 'visit-move',
    parameters: PRO_SAMPLE,
    async open(page) {
      await openVisitEditor(page);
      await pressButton(page, 'Change place');
    },
    readyText: 'Where was it?',
  },
  {
    name: 'choose-place',
    parameters: PRO_SAMPLE,
    open: page => pressButton(page, 'New visit'),
    readyText: 'Where did you eat?',
  },
  {
    name: 'choose-place-no-match',
    parameters: FRESH_INSTALL,
    async open(page) {
      await pressButton(page, 'New visit');
      await page.getByRole('searchbox').fill('Bao Bar');
    },
    readyText: 'Add “Bao Bar”',
  },
  {
    name: 'add-place-error',
    parameters: FRESH_INSTALL,
    open: page => enterPlace(page, ''),
    readyText: 'Enter a name',
  },
  {
    name: 'add-place-duplicate',
    parameters: PRO_SAMPLE,
    open: page => enterPlace(page, 'noodle corner'),
    readyText: 'Use existing place?',
  },
  {
    name: 'visit-form-blank',
    parameters: FRESH_INSTALL,
    open: openVisitForm,
    readyText: 'Add dish',
  },
  {
    name: 'visit-form',
    parameters: PRO_SAMPLE,
    open: openRepeatVisitForm,
    readyText: /^Vibe$/,
  },
  {
    name: 'visit-form-suggestions-and-undo',
    parameters: PRO_SAMPLE,
    async open(page) {
      await openRepeatVisitForm(page);
      await pressButton(page, 'Add dish');
      await fillField(page, 'Dish name', 'ch');
      await page
        .getByRole('button', { name: /^Remove / })
        .first()
        .click();
    },
    readyText: 'Undo',
  },
  {
    name: 'visit-form-errors',
    parameters: FRESH_INSTALL,
    async open(page) {
      await openVisitForm(page);
      await fillField(page, 'Companion', `${LONG_NAME} and friends`);
      await pressButton(page, 'Date, Today');
      await fillField(page, 'Day as YYYY-MM-DD', '2099-01-01');
    },
    readyText: "Date can't be in the future",
  },
  {
    name: 'visit-form-leave',
    parameters: PRO_SAMPLE,
    open: leaveChangedForm,
    readyText: 'Keep draft',
  },
  {
    name: 'database-error',
    parameters: { database: 'failing' },
    readyText: 'Couldn’t open your log',
  },
];
