import { consoleLogger } from '../../src/services/logger';
import type { PlatformServices } from '../../src/services/services';
import { BrowserDateField, BrowserTimeField } from '../fields/BrowserDateTimeFields';
import { FloatingWindowButton } from '../floatingWindow/FloatingWindowButton';
import { browserLinking } from '../history/browserLinking';
import { SheetBoundary } from '../keyboard/SheetBoundary';
import { ShortcutSection } from '../keyboard/ShortcutSection';
import { createBrowserBackupDirectory } from './browserBackupDirectory';
import { browserDialogs } from './browserDialogs';
import { browserFiles } from './browserFiles';
import { createBrowserNotifications } from './browserNotifications';
import { createBrowserStorage } from './browserStorage';

/** `BrowserApp` renders the UI that these services need. */
export function createBrowserServices(): PlatformServices {
  return {
    logger: consoleLogger,
    storage: createBrowserStorage(),
    backupDirectory: createBrowserBackupDirectory(),
    dialogs: browserDialogs,
    files: browserFiles,
    notifications: createBrowserNotifications(),
    DateField: BrowserDateField,
    TimeField: BrowserTimeField,
    FloatingWindowButton,
    SheetBoundary,
    ShortcutSection,
    linking: browserLinking,
  };
}
