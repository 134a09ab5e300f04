import * as z from 'zod/mini';
import { APPEARANCES } from '../domain/records/appearance';
import { syncOutboxSchema } from '../sync/syncOutbox';

/** The values that stay on this device, one storage key each. */
export const deviceDataSchemas = {
  preferences: z.object({
    appearance: z.enum(APPEARANCES),
    syncEnabled: z.boolean(),
    remindersEnabled: z.boolean(),
    /** When a backup last went to the share sheet, which does not report a cancellation. */
    lastBackupAt: z.nullable(z.number()),
    /** When a backup was last written to a directory that the user picked. */
    lastSavedBackupAt: z.optional(z.number()),
    isSetupCardDismissed: z.boolean(),
    areShortcutsDisabled: z.optional(z.boolean()),
  }),
  entitlement: z.nullable(
    z.object({
      active: z.boolean(),
      productId: z.nullable(z.string()),
      expiresAt: z.nullable(z.number()),
      lastCheckedAt: z.number(),
      lastFailedAt: z.optional(z.number()),
    }),
  ),
  /** The ids of the latest timer commands, so that a second delivery changes nothing. */
  appliedCommandIds: z.array(z.string()),
  /** Whether an earlier launch ended during a large write, such as a restore or an import. */
  hasInterruptedWrite: z.boolean(),
  /** Names the automatic backup that this storage may replace. An emptied storage gets a new one. */
  backupSeriesId: z.nullable(z.string()),
  syncOutbox: syncOutboxSchema,
  /** The account that `syncOutbox` refers to, and the server's cursor after the last pull. */
  syncPosition: z.nullable(z.object({ accountId: z.string(), cursor: z.nullable(z.string()) })),
};

export type DeviceDataKey = keyof typeof deviceDataSchemas;
export type DeviceData = { [Key in DeviceDataKey]: z.infer<(typeof deviceDataSchemas)[Key]> };
export type Preferences = DeviceData['preferences'];

export const DEFAULT_DEVICE_DATA: DeviceData = {
  preferences: {
    appearance: 'system',
    syncEnabled: false,
    remindersEnabled: true,
    lastBackupAt: null,
    isSetupCardDismissed: false,
  },
  entitlement: null,
  appliedCommandIds: [],
  hasInterruptedWrite: false,
  backupSeriesId: null,
  syncOutbox: 'all',
  syncPosition: null,
};
