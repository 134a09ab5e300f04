import { AccessibilityInfo } from 'react-native';
import { advanceTime, press, renderApp } from '../../test/renderApp';

it('announces a failed write once, although the hidden tabs render its notice', async () => {
  const { storage } = await renderApp();
  await advanceTime(2000);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  storage.isFull = true;

  await press('Start School');
  await advanceTime(1000);

  expect(announce.mock.calls).toEqual([[expect.stringMatching(/not saved yet/)]]);
});
