import { format } from 'node:util';

// A test that expects a message replaces the method: `jest.spyOn(console, 'error').mockImplementation()`.
// Messages are collected, not thrown, because the caller of `console.error` may catch the exception.
const messages: string[] = [];

beforeEach(() => {
  console.error = (...values) => messages.push(`console.error: ${format(...values)}`);
  console.warn = (...values) => messages.push(`console.warn: ${format(...values)}`);
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${messages.splice(0).join('\n\n')}`);
  }
});
