import { format } from 'node:util';
import { configure } from '@testing-library/react-native';

// `findBy*` waits for a real server, on a machine that runs other test files at the same time.
configure({ asyncUtilTimeout: 10_000 });

// Collected and thrown after the test: throwing from console.error would unwind through React's internals.
const consoleErrors: string[] = [];
console.error = (...values: unknown[]): void => {
  const message = format(...values);
  // The app runs on real timers against a real server, so state also changes between a test's steps.
  if (!message.includes('not wrapped in act(')) {
    consoleErrors.push(message);
  }
};

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) {
    throw new Error(`console.error was called:\n\n${[...new Set(messages)].join('\n\n')}`);
  }
});
