import type { LinkingOptions } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import type { BackupDirectory } from './backupDirectory';
import type { Billing } from './billing';
import type { DateFieldProps, TimeFieldProps } from './dateTimeFields';
import type { Dialogs } from './dialogs';
import type { Files } from './files';
import type { Logger } from './logger';
import type { Notifications } from './notifications';
import type { KeyValueStorage } from './storage';

/** The services that every entry point takes from its platform: a phone or a browser. */
export interface PlatformServices {
  logger: Logger;
  storage: KeyValueStorage;
  backupDirectory: BackupDirectory;
  dialogs: Dialogs;
  files: Files;
  notifications: Notifications;
  DateField: ComponentType<DateFieldProps>;
  TimeField: ComponentType<TimeFieldProps>;
  /** `null` on a platform without a floating window. */
  FloatingWindowButton: ComponentType | null;
  /** Wraps each sheet on a platform that does not manage a dialog's keyboard focus itself. */
  SheetBoundary?: ComponentType<{ children: ReactNode }>;
  /** The section of Quick access that lists the keyboard shortcuts, on a platform that has them. */
  ShortcutSection?: ComponentType;
  /** Connects the navigator to a browser's history and address bar. */
  linking?: LinkingOptions<ReactNavigation.RootParamList>;
}

/** Every outside system that the app uses. An entry point creates these and passes them to `App`. */
export interface Services extends PlatformServices {
  billing: Billing;
}
