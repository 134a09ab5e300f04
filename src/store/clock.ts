import { deviceTimeZone, type Moment, toMoment } from '../domain/localTime';

export function getCurrentMoment(): Moment {
  return toMoment(Date.now(), deviceTimeZone);
}
