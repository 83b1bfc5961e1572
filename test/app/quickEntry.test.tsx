import { screen, userEvent } from '@testing-library/react-native';
import { ScoreSlider } from '../../dev/standIns/ScoreSlider';
import { listPlaceVisits } from '../../src/db/repositories/visit.repository';
import { FIRST_PAGE } from '../../src/db/page';
import { createLog } from '../support/logBuilders';
import { renderApp } from '../support/renderApp';
import { setSliderScore } from '../support/standInActions';
import {
  addDish,
  fillField,
  pressButton,
  startVisitAt,
  withinDishCard,
} from '../support/userActions';

const LOG = createLog([
  {
    id: 'noodles',
    name: 'Noodle Corner',
    visits: [
      {
        date: '2024-01-01',
        companion: 'Priya',
        dishes: [{ name: 'dan dan', food: 2 }],
      },
      {
        date: '2024-02-01',
        companion: 'Sam',
        dishes: [
          { name: 'Dan dan', food: 8, vibe: 6, value: 9 },
          { name: 'Wontons', food: 10 },
          { name: 'Smashed cucumber', value: 0 },
        ],
      },
    ],
  },
  {
    name: 'Café Lune',
    visits: [{ date: '2023-01-01', dishes: [{ name: 'Crème brûlée' }] }],
  },
]);

async function renderVisitForm() {
  await renderApp({ log: LOG, plan: 'annual' });
  await startVisitAt('Noodle Corner');
}

function getDishNames() {
  return screen
    .queryAllByLabelText('Dish name')
    .map(input => input.props.value);
}

test('logs three known dishes and a companion in 7 taps, with no typing', async () => {
  const { database } = await renderApp({ log: LOG, plan: 'annual' });

  await pressButton('New visit');
  await screen.findByText('Where did you eat?');
  await pressButton(/Noodle Corner/);
  await pressButton('Order Dan dan again');
  await pressButton('Order Wontons again');
  await pressButton('Order Smashed cucumber again');
  await pressButton('Add Sam');
  await pressButton('Save visit');

  await screen.findByRole('button', { name: 'Delete visit' });
  const [visit] = await listPlaceVisits(database, 'noodles', FIRST_PAGE);
  expect(visit).toMatchObject({
    companion: 'Sam',
    dishes: [
      { name: 'Dan dan', food: 8, vibe: 6, value: 9 },
      { name: 'Wontons', food: 10 },
      { name: 'Smashed cucumber', value: 0 },
    ],
  });
});

test('an order-again chip disappears once its dish is in the form', async () => {
  await renderVisitForm();

  await pressButton('Order Wontons again');

  expect(
    screen.queryByRole('button', { name: 'Order Wontons again' }),
  ).toBeNull();
});

test('a second companion chip adds to the first', async () => {
  await renderVisitForm();

  await pressButton('Add Sam');
  await pressButton('Add Priya');

  expect(screen.getByLabelText('Companion')).toHaveDisplayValue('Sam, Priya');
});

test.each([
  ['cucu', 'Smashed cucumber'],
  ['creme', 'Crème brûlée'],
])('typing "%s" suggests %s', async (typedName, expectedName) => {
  await renderVisitForm();
  await addDish(typedName);

  await pressButton(`Use ${expectedName}`);

  expect(getDishNames()).toEqual([expectedName]);
});

test('Undo returns a removed dish to its position', async () => {
  await renderVisitForm();
  await pressButton('Order Dan dan again');
  await pressButton('Order Wontons again');
  await pressButton('Remove Dan dan');
  expect(getDishNames()).toEqual(['Wontons']);

  await pressButton('Undo');

  expect(getDishNames()).toEqual(['Dan dan', 'Wontons']);
});

async function renderEditForm(dishCount: number, services = {}) {
  const dishes = Array.from({ length: dishCount }, (_, index) => ({
    name: `Course ${index}`,
  }));
  const app = await renderApp({
    log: createLog([{ name: 'Lina', visits: [{ dishes }] }]),
    services,
  });
  await pressButton(/Lina/);
  await pressButton(/Course 0, Course 1/);
  await screen.findByRole('button', { name: 'Delete visit' });
  await pressButton('Edit');
  await screen.findByLabelText('Notes');
  await app.waitForIdle();
  return app;
}

test('a visit with 100 dishes offers no more', async () => {
  await renderEditForm(100);

  expect(screen.getByText('A visit holds up to 100 dishes.')).toBeOnTheScreen();
  expect(screen.queryByText('Add dish')).toBeNull();
});

describe('in a form with 20 dishes', () => {
  /** Each render of a dish card renders three sliders. */
  async function renderWithSliderSpy() {
    const renderSlider = jest.fn(ScoreSlider);
    const app = await renderEditForm(20, { ScoreSlider: renderSlider });
    renderSlider.mockClear();
    return { ...app, renderSlider };
  }

  test('moving a slider re-renders one card', async () => {
    const { renderSlider } = await renderWithSliderSpy();

    await setSliderScore(withinDishCard(2).getByLabelText('Food'), 6);

    expect(renderSlider).toHaveBeenCalledTimes(3);
  });

  test('typing a dish name re-renders one card', async () => {
    const { renderSlider, waitForIdle } = await renderWithSliderSpy();

    await userEvent.type(withinDishCard(2).getByLabelText('Dish name'), 's');
    await waitForIdle();

    expect(renderSlider).toHaveBeenCalledTimes(3);
  });

  test('typing notes re-renders no card', async () => {
    const { renderSlider } = await renderWithSliderSpy();

    await fillField('Notes', 'Window seat');

    expect(renderSlider).not.toHaveBeenCalled();
  });
});
