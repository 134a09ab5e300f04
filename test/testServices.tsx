import { TextInput } from 'react-native';
import { createFakeBilling } from '../dev/billing.fake';
import { formatMinuteOfDay } from '../src/domain/time/duration';
import { parseHours } from '../src/domain/time/numberInput';
import type { DateFieldProps, TimeFieldProps } from '../src/services/dateTimeFields';
import type { KeyValueStorage } from '../src/services/storage';
import { createTestLogger } from './logger';
import { createMemoryBackupDirectory } from './memoryBackupDirectory';

function DateField({ accessibilityLabel, value, onChange }: DateFieldProps) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}

function TimeField({ accessibilityLabel, value, onChange }: TimeFieldProps) {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={formatMinuteOfDay(value)}
      onChangeText={(text) => onChange(parseHours(text)!)}
    />
  );
}

/** Mocks that succeed. The date and time fields take `YYYY-MM-DD` and `HH:mm` as text. */
export function createTestServices(storage: KeyValueStorage) {
  return {
    logger: createTestLogger(),
    storage,
    backupDirectory: createMemoryBackupDirectory(),
    billing: createFakeBilling(),
    DateField,
    TimeField,
    FloatingWindowButton: null,
    dialogs: { requestConfirmation: jest.fn().mockResolvedValue(true) },
    files: {
      shareTextFile: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
      pickTextFile: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    },
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      scheduleReminder: jest.fn().mockResolvedValue(undefined),
      cancelReminder: jest.fn().mockResolvedValue(undefined),
      replaceDailyReminders: jest.fn().mockResolvedValue(undefined),
      subscribeToDailyReminderPresses: jest.fn().mockReturnValue(() => {}),
      subscribeToReminderPresses: jest.fn().mockReturnValue(() => {}),
    },
  };
}
