import type { PlatformServices } from '../services';
import { PhoneDateField, PhoneTimeField } from '../../components/dates/PhoneDateTimeFields';
import { phoneDialogs } from './phoneDialogs';
import { phoneFiles } from './phoneFiles';
import { createPhoneNotifications } from './phoneNotifications';
import { phoneStorage } from './phoneStorage';

export function createPhoneServices(): PlatformServices {
  return {
    storage: phoneStorage,
    dialogs: phoneDialogs,
    files: phoneFiles,
    notifications: createPhoneNotifications(),
    DateField: PhoneDateField,
    TimeField: PhoneTimeField,
    FloatingWindowButton: null,
  };
}
