import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// The default of one second is too short on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// The library's own cleanup first yields to timers, which would update the app outside act().
afterEach(cleanupAsync);

// Query cache lifetimes and service timeouts outlive the app. A phone drops them with its process.
const timeoutIds: ReturnType<typeof setTimeout>[] = [];

globalThis.setTimeout = new Proxy(setTimeout, {
  apply(target, thisValue, parameters) {
    const timeoutId = Reflect.apply(target, thisValue, parameters);
    timeoutIds.push(timeoutId);
    return timeoutId;
  },
});

const clearRealTimeout = clearTimeout;

afterAll(() => timeoutIds.forEach(timeoutId => clearRealTimeout(timeoutId)));
