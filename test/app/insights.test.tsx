import { screen, within } from '@testing-library/react-native';
import { findPaywall } from '../support/billingActions';
import { renderInsights } from '../support/insightsActions';
import { pressAlertButton } from '../support/standInActions';
import { openTab, pressButton } from '../support/userActions';

const YEAR = new Date().getFullYear();
const date = `${YEAR}-01-01`;
const DAN_DAN = { name: 'Dan dan', food: 8, vibe: 6, value: 9 };

const NOODLE_CORNER = {
  name: 'Noodle Corner',
  visits: [
    { date, companion: 'Sam & Alex', notes: 'First bowl', dishes: [DAN_DAN] },
    { date, companion: 'Sam', notes: 'Second bowl', dishes: [DAN_DAN] },
  ],
};
const CAFE_LUNE = {
  name: 'Café Lune',
  visits: [{ date: `${YEAR - 2}-06-01` }, { date }],
};

function getFigure(name: string) {
  return screen.getByRole('group', { name });
}

describe('a year with visits', () => {
  test('shows the counts of visits, places and dishes', async () => {
    await renderInsights([NOODLE_CORNER, CAFE_LUNE]);

    expect(getFigure('3 visits')).toBeOnTheScreen();
    expect(getFigure('2 places')).toBeOnTheScreen();
    expect(getFigure('2 dishes')).toBeOnTheScreen();
  });

  test('uses singular nouns for a single visit', async () => {
    await renderInsights([{ visits: [{ date, dishes: [DAN_DAN] }] }]);

    expect(getFigure('1 visit')).toBeOnTheScreen();
    expect(getFigure('1 place')).toBeOnTheScreen();
    expect(getFigure('1 dish')).toBeOnTheScreen();
  });

  test('lists the five best dishes in order', async () => {
    const dishes = [3, 9, 1, 7, 5, 8].map(food => ({
      name: `Dish ${food}`,
      food,
    }));

    await renderInsights([{ visits: [{ date, dishes }] }]);

    expect(
      screen.getAllByText(/^Dish \d$/).map(name => name.props.children),
    ).toEqual(['Dish 9', 'Dish 8', 'Dish 7', 'Dish 5', 'Dish 3']);
  });

  test('shows the mean and the count of a repeated dish', async () => {
    await renderInsights([NOODLE_CORNER]);

    const row = within(screen.getByRole('button', { name: /Dan dan/ }));

    expect(row.getByText(/2 times/)).toBeOnTheScreen();
    expect(row.getByRole('img', { name: /^Overall 7\.7/ })).toBeOnTheScreen();
  });

  test('reads out the visits per month', async () => {
    await renderInsights([NOODLE_CORNER]);

    expect(
      screen.getByRole('img', { name: 'Visits per month: January 2 visits' }),
    ).toBeOnTheScreen();
  });

  test('shows the most frequent companion', async () => {
    await renderInsights([NOODLE_CORNER]);

    expect(screen.getByText('Sam')).toBeOnTheScreen();
    expect(screen.getByText('2 visits together')).toBeOnTheScreen();
  });

  test('shows how many places were new', async () => {
    await renderInsights([NOODLE_CORNER, CAFE_LUNE]);

    expect(screen.getByText('1 new place')).toBeOnTheScreen();
  });

  test('says so when no visit has a dish', async () => {
    await renderInsights([CAFE_LUNE]);

    expect(screen.getByText(/No dishes in this year/)).toBeOnTheScreen();
  });

  test('a dish opens its latest visit', async () => {
    await renderInsights([NOODLE_CORNER]);

    await pressButton(/Dan dan/);

    expect(await screen.findByText('Second bowl')).toBeOnTheScreen();
  });

  test('the most visited place opens its detail', async () => {
    await renderInsights([CAFE_LUNE]);

    await pressButton(/Café Lune/);

    expect(
      await screen.findByRole('heading', { name: 'Café Lune' }),
    ).toBeOnTheScreen();
  });

  test('the figures follow the selected year', async () => {
    await renderInsights([NOODLE_CORNER, CAFE_LUNE]);

    await pressButton('Previous year');

    expect(
      await screen.findByRole('group', { name: '1 visit' }),
    ).toBeOnTheScreen();
  });
});

describe('an empty current year', () => {
  const EARLIER_PLACE = {
    visits: [{ date: `${YEAR - 3}-06-01` }, { date: `${YEAR - 2}-06-01` }],
  };

  test('says that it has no visits and disables the export', async () => {
    await renderInsights([EARLIER_PLACE]);

    expect(screen.getByText('No visits in this year')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export year' })).toBeDisabled();
  });

  test('links to the latest year with visits', async () => {
    await renderInsights([EARLIER_PLACE]);

    await pressButton(`See ${YEAR - 2}`);

    expect(
      await screen.findByText(`Your ${YEAR - 2} keepsake`),
    ).toBeOnTheScreen();
  });

  test('offers a new visit when the log is empty', async () => {
    await renderInsights([]);

    await pressButton('New visit');

    expect(await screen.findByText('Where did you eat?')).toBeOnTheScreen();
  });
});

describe('on the free plan', () => {
  test('nothing from the log is rendered', async () => {
    await renderInsights([NOODLE_CORNER], { plan: 'free' });

    expect(screen.getByText('Your year in numbers')).toBeOnTheScreen();
    expect(
      screen.queryByText('Dan dan', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('Upgrade opens the paywall', async () => {
    await renderInsights([], { plan: 'free' });

    await pressButton('Upgrade');

    expect(await findPaywall()).toBeOnTheScreen();
  });
});

test('a failed read can be retried', async () => {
  const { database } = await renderInsights([CAFE_LUNE]);
  database.failStatement(/servingCount/);
  await pressButton('Previous year');

  await pressButton('Try again');

  expect(
    await screen.findByText(`First visited in ${YEAR - 2}`),
  ).toBeOnTheScreen();
});

test('acceptance check 12: deleting a place with 2 visits lowers the visit count by 2', async () => {
  await renderInsights([NOODLE_CORNER, CAFE_LUNE]);
  expect(getFigure('3 visits')).toBeOnTheScreen();

  await openTab('Places');
  await pressButton(/Noodle Corner/);
  await pressButton('Delete place');
  await pressAlertButton('Delete');
  await screen.findByText('1 place · 2 visits');
  expect(screen.queryByText('Noodle Corner')).toBeNull();
  await openTab('Insights');

  expect(
    await screen.findByRole('group', { name: '1 visit' }),
  ).toBeOnTheScreen();
});
