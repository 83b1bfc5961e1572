import { act, screen } from '@testing-library/react-native';
import { getLogCounts } from '../../src/db/repositories/log.repository';
import { createLog } from '../support/logBuilders';
import { renderApp } from '../support/renderApp';
import { pressAlertButton } from '../support/standInActions';

test('the app is on screen when renderApp resolves', async () => {
  await renderApp();

  expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
});

test('the database keeps its content when the app restarts', async () => {
  const app = await renderApp({ log: createLog([{ visits: [{}, {}] }]) });

  await app.restartApp();

  expect(await getLogCounts(app.database)).toMatchObject({ visitCount: 2 });
});

test('an alert resolves to the action that is pressed', async () => {
  const { alerts } = await renderApp();
  const onClose = jest.fn();
  act(() => {
    alerts
      .showAlert({
        title: 'Delete?',
        actions: [{ id: 'delete', label: 'Delete' }],
        dismissLabel: 'Cancel',
      })
      .then(onClose);
  });

  await pressAlertButton('Delete');

  expect(onClose).toHaveBeenCalledWith('delete');
});
