import { press, renderApp } from '../../../test/renderApp';

const mockEvaluation = { count: 0 };
jest.mock('date-holidays', () => {
  mockEvaluation.count += 1;
  return jest.requireActual('date-holidays');
});

// The only test in this file, because Jest evaluates a module once per test file.
it('evaluates date-holidays only when the sheet opens', async () => {
  await renderApp();
  expect(mockEvaluation.count).toBe(0);

  await press(/^Add public holidays/);

  expect(mockEvaluation.count).toBe(1);
});
