import { deviceTimeZone, setDeviceTimeZone, toLocalTime, toMoment } from './localTime';

it('follows a change of the system’s zone that Date does not report', () => {
  let systemOffsetMinutes = 60;
  setDeviceTimeZone(() => systemOffsetMinutes);
  const timestampMs = Date.parse('2027-01-14T15:00Z');
  const timeBeforeTravel = toLocalTime(toMoment(timestampMs, deviceTimeZone));

  systemOffsetMinutes = -300;

  expect(timeBeforeTravel.minuteOfDay).toBe(960);
  expect(toLocalTime(toMoment(timestampMs, deviceTimeZone)).minuteOfDay).toBe(600);
});
