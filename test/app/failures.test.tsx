import { screen } from '@testing-library/react-native';
import { createTestDatabase } from '../support/createTestDatabase';
import { createLog } from '../support/logBuilders';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const LOG = createLog([{ name: 'Lina', visits: [{}] }]);

test('a database that fails to open shows an error, and Try again opens the same log', async () => {
  const database = await createTestDatabase({ log: LOG });
  database.failStatement(/^PRAGMA user_version/);
  await renderApp({ database });
  expect(screen.getByText('Couldn’t open your log')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByText('Lina')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const database = await createTestDatabase({ log: LOG });
  await database.runExclusive(session =>
    session.execute('PRAGMA user_version = 999'),
  );

  await renderApp({ database });

  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});

test('a rendering error shows a recovery screen, and Try again returns to Places', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Blur = jest.fn((): null => {
    throw new Error('Injected rendering error');
  });
  await renderApp({ log: LOG, services: { Blur } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  Blur.mockReturnValue(null);

  await pressButton('Try again');

  expect(await screen.findByText('Lina')).toBeOnTheScreen();
});
