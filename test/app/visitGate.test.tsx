import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { getDraft } from '../../src/db/repositories/draft.repository';
import { getLogCounts } from '../../src/db/repositories/log.repository';
import { createLogWithVisits, findPaywall } from '../support/billingActions';
import { renderApp } from '../support/renderApp';
import { pressAlertButton } from '../support/standInActions';
import {
  fillField,
  openTab,
  pressBack,
  pressButton,
} from '../support/userActions';

const LIMIT_HEADLINE = 'You’ve used your 3 free visits.';

async function openVisit(visitNumber: number) {
  await pressButton(/Noodle Corner/);
  await pressButton(new RegExp(`with Guest ${visitNumber}`));
}

async function deleteOpenVisit() {
  await pressButton('Delete visit');
  await pressAlertButton('Delete');
  await screen.findByRole('button', { name: 'New visit here' });
}

/** Types notes as Pro, then lets the subscription end with the form still open. */
async function renderFormAfterLapse() {
  const app = await renderApp({ plan: 'monthly', log: createLogWithVisits(3) });
  await pressButton(/Noodle Corner/);
  await pressButton('New visit here');
  await fillField('Notes', 'Window seat');
  await act(async () => app.billing.setPlan(null));
  return app;
}

test('acceptance check 3: New visit opens the Paywall after 3 free visits', async () => {
  await renderApp({ log: createLogWithVisits(3) });

  await pressButton('New visit');

  expect(await findPaywall()).toBeOnTheScreen();
  expect(screen.getByText(LIMIT_HEADLINE)).toBeOnTheScreen();
  expect(
    screen.queryByText('Where did you eat?', { includeHiddenElements: true }),
  ).toBeNull();
});

test('acceptance check 4: deleting a visit does not restore the quota', async () => {
  const { database } = await renderApp({ log: createLogWithVisits(3) });
  await openVisit(1);
  await deleteOpenVisit();
  await pressBack();

  await pressButton('New visit');

  expect(await findPaywall()).toBeOnTheScreen();
  expect(await getLogCounts(database)).toMatchObject({ visitCount: 2 });
});

test.each([
  [0, '3 free visits left.'],
  [2, '1 free visit left.'],
])('after %i visits, step 1 shows "%s"', async (visitsEverCreated, text) => {
  await renderApp({ visitsEverCreated });

  await pressButton('New visit');

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('step 1 shows no count of free visits to a Pro user', async () => {
  const app = await renderApp({ plan: 'annual' });

  await pressButton('New visit');
  await screen.findByText('Where did you eat?');
  await app.waitForIdle();

  expect(screen.queryByText(/free visit/)).toBeNull();
});

test.each<[string, () => Promise<void>]>([
  [
    'Place detail',
    async () => {
      await pressButton(/Noodle Corner/);
      await pressButton('New visit here');
    },
  ],
  [
    'the Map tab',
    async () => {
      await openTab('Map');
      await pressButton('New visit');
    },
  ],
  [
    'a place row’s action',
    async () => {
      const row = await screen.findByRole('button', { name: /Noodle Corner/ });
      await fireEventAsync(row, 'accessibilityAction', {
        nativeEvent: { actionName: 'newVisit' },
      });
    },
  ],
])('the gate covers a new visit from %s', async (_title, startVisit) => {
  await renderApp({ log: createLogWithVisits(3) });

  await startVisit();

  expect(await screen.findByText(LIMIT_HEADLINE)).toBeOnTheScreen();
});

test('the gate covers resuming a draft', async () => {
  const app = await renderFormAfterLapse();
  await waitFor(async () =>
    expect(await getDraft(app.database)).not.toBeNull(),
  );
  await app.restartApp();

  await pressButton('Resume');

  expect(await screen.findByText(LIMIT_HEADLINE)).toBeOnTheScreen();
});

test('closing the Paywall starts no visit, and the gate opens it again', async () => {
  await renderApp({ log: createLogWithVisits(3) });
  await pressButton('New visit');
  await pressButton('Close');

  await pressButton('New visit');

  expect(await findPaywall()).toBeOnTheScreen();
});

test('a purchase continues to the blocked new visit', async () => {
  await renderApp({ log: createLogWithVisits(3) });
  await pressButton('New visit');

  await pressButton('Buy Annual');

  expect(await screen.findByText('Where did you eat?')).toBeOnTheScreen();
});

describe('when Pro lapses while the form is open', () => {
  test('Save opens the Paywall, and the form keeps its content', async () => {
    const { database } = await renderFormAfterLapse();

    await pressButton('Save visit');
    await pressButton('Close');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue(
      'Window seat',
    );
    expect(await getLogCounts(database)).toMatchObject({ visitCount: 3 });
  });

  test('a purchase completes the blocked Save', async () => {
    const { database } = await renderFormAfterLapse();

    await pressButton('Save visit');
    await pressButton('Buy Annual');

    await screen.findByRole('button', { name: 'Delete visit' });
    expect(await getLogCounts(database)).toMatchObject({ visitCount: 4 });
  });
});

describe('after a lapse with 5 visits', () => {
  async function renderLapsedApp() {
    const app = await renderApp({
      plan: 'annual',
      log: createLogWithVisits(5),
    });
    await act(async () => app.billing.setPlan(null));
    return app;
  }

  test('every visit is listed', async () => {
    await renderLapsedApp();

    await pressButton(/Noodle Corner/);

    expect(
      await screen.findAllByRole('button', { name: /with Guest/ }),
    ).toHaveLength(5);
  });

  test('the fifth visit can be edited', async () => {
    await renderLapsedApp();
    await openVisit(5);

    await pressButton('Edit');
    await fillField('Notes', 'Still mine');
    await pressButton('Save visit');

    expect(await screen.findByText('Still mine')).toBeOnTheScreen();
  });

  test('the fifth visit can be deleted', async () => {
    const { database } = await renderLapsedApp();
    await openVisit(5);

    await deleteOpenVisit();

    expect(await getLogCounts(database)).toMatchObject({ visitCount: 4 });
  });

  test('no visit can be created', async () => {
    await renderLapsedApp();

    await pressButton('New visit');

    expect(await findPaywall()).toBeOnTheScreen();
  });
});
