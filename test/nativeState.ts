// The state behind `mockNativeModules.ts`. `resetPhone` resets it.
export const mockTimerBridge = {
  readCommands: jest.fn(),
  publishSnapshot: jest.fn(),
  addListener: jest.fn(),
};
export const mockActivities: object[] = [];
export const mockWidgetTimeline: object[] = [];
export const mockQueueFile: { text?: string; isDiskFull?: boolean } = {};
