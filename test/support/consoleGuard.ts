import { format } from 'node:util';

// Fails a test that logs an error or a warning. A test that expects one replaces
// the method with `jest.spyOn(console, 'error').mockImplementation()`.

let messages: string[] = [];

function recordMessage(...values: unknown[]): void {
  messages.push(format(...values));
}

beforeEach(() => {
  console.error = recordMessage;
  console.warn = recordMessage;
});

afterEach(() => {
  const unexpectedMessages = messages;
  messages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n\n${unexpectedMessages.join('\n\n')}`,
    );
  }
});
