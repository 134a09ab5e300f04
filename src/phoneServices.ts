import { PhoneDateField, PhoneTimeField } from './components/dates/PhoneDateTimeFields';
import { consoleLogger } from './services/logger';
import { phoneBackupDirectory } from './services/phone/phoneBackupDirectory';
import { phoneDialogs } from './services/phone/phoneDialogs';
import { phoneFiles } from './services/phone/phoneFiles';
import { createPhoneNotifications } from './services/phone/phoneNotifications';
import { phoneStorage } from './services/phone/phoneStorage';
import type { PlatformServices } from './services/services';

/** Combines the phone's services with the UI that the phone supplies, for both phone entry points. */
export function createPhoneServices(): PlatformServices {
  return {
    logger: consoleLogger,
    storage: phoneStorage,
    backupDirectory: phoneBackupDirectory,
    dialogs: phoneDialogs,
    files: phoneFiles,
    notifications: createPhoneNotifications(),
    DateField: PhoneDateField,
    TimeField: PhoneTimeField,
    FloatingWindowButton: null,
  };
}
