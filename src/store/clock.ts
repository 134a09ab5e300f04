import { deviceTimeZone, type Moment, toMoment } from '../domain/time/localTime';

export function getCurrentMoment(): Moment {
  return toMoment(Date.now(), deviceTimeZone);
}
