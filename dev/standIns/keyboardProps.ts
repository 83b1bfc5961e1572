/**
 * Returns View props that react-native-web forwards to the DOM. A key that has a
 * handler loses its default action.
 */
export function createKeyboardProps(
  handlers: Record<string, () => void>,
): object {
  return {
    onKeyDown(event: Pick<KeyboardEvent, 'key' | 'preventDefault'>) {
      const handler = handlers[event.key];
      if (handler) {
        event.preventDefault();
        handler();
      }
    },
  };
}
