import { format } from 'node:util';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270110, numRuns: 100 });

let consoleMessages;

beforeEach(() => {
  setTimeZone('Asia/Shanghai');
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// A warning from React or a library fails the test that caused it.
afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
