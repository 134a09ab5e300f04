export function createTestLogger() {
  return { logError: jest.fn() };
}
