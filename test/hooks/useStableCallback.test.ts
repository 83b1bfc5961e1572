import { renderHook } from '@testing-library/react-native';
import { useStableCallback } from '../../src/hooks/useStableCallback';

function renderWithReplacedCallback() {
  const latestCallback = jest.fn();
  const { result, rerender } = renderHook(useStableCallback<[string]>, {
    initialProps: jest.fn(),
  });
  const firstHandler = result.current;
  rerender(latestCallback);
  return { firstHandler, latestHandler: result.current, latestCallback };
}

test('the handler keeps its identity when the callback changes', () => {
  const { firstHandler, latestHandler } = renderWithReplacedCallback();

  expect(latestHandler).toBe(firstHandler);
});

test('the handler calls the latest callback', () => {
  const { firstHandler, latestCallback } = renderWithReplacedCallback();

  firstHandler('delete');

  expect(latestCallback).toHaveBeenCalledWith('delete');
});
