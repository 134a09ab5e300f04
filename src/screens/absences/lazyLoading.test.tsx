import { SCHOOL_CALENDAR } from '../../../test/calendars';
import { press, renderApp } from '../../../test/renderApp';

const mockEvaluatedModules = [];
function mockRequireAndRecord(name) {
  mockEvaluatedModules.push(name);
  return jest.requireActual(name);
}
jest.mock('date-holidays', () => mockRequireAndRecord('date-holidays'));
jest.mock('ical.js', () => mockRequireAndRecord('ical.js'));
jest.mock('react-native-calendars', () => mockRequireAndRecord('react-native-calendars'));

// The only test in this file, because Jest evaluates a module once per test file.
it('evaluates each large library only when its screen needs it', async () => {
  const { services } = await renderApp();
  const file = { status: 'picked', fileName: 'holidays.ics', text: SCHOOL_CALENDAR };
  services.files.pickTextFile.mockResolvedValue(file);
  await press('Week', 'tab');
  expect(mockEvaluatedModules).toEqual([]);

  await press('Absences');
  expect(mockEvaluatedModules).toEqual(['react-native-calendars']);

  await press(/^Add public holidays/);
  await press('Cancel');
  expect(mockEvaluatedModules).toEqual(['react-native-calendars', 'date-holidays']);

  await press(/^Import school holidays/);
  await press('Choose a file');
  expect(mockEvaluatedModules).toEqual(['react-native-calendars', 'date-holidays', 'ical.js']);
});
