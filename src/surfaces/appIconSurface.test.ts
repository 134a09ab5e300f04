import '../../test/mockNativeModules';
import { setItems } from 'expo-quick-actions';
import { launchSurfaces, resetPhone, RUNNING_SCHOOL } from '../../test/phoneSurfaces';
import { CATEGORY_IDS } from '../../test/records';

const listActionTitles = () => setItems.mock.lastCall[0].map(({ title }) => title);

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => resetPhone(platform));

  it('lists four start actions and the total', async () => {
    await launchSurfaces();

    expect(listActionTitles()).toEqual([
      'Start School',
      'Start Lesson preparation',
      'Start Marking',
      'Start Tests',
      'Today’s total',
    ]);
  });

  it('uses the start link as the id of a start action', async () => {
    await launchSurfaces();

    expect(setItems.mock.lastCall[0][2].id).toBe(`afterbell://start/${CATEGORY_IDS.marking}`);
  });

  it('keeps Stop without an entitlement', async () => {
    await launchSurfaces({ entries: [RUNNING_SCHOOL], isEntitled: false });

    expect(listActionTitles()).toEqual(['Stop timer', 'Afterbell Plus']);
  });
});
