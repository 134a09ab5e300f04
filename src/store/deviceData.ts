import * as z from 'zod/mini';
import { APPEARANCES } from '../domain/records/appearance';
import { RETIRE_REASONS } from '../sync/protocol';

const entitlementSchema = z.nullable(
  z.object({
    active: z.boolean(),
    productId: z.nullable(z.string()),
    expiresAt: z.nullable(z.number()),
    isSuspended: z.optional(z.boolean()),
    lastCheckedAt: z.number(),
    lastFailedAt: z.optional(z.number()),
  }),
);

/** The values that stay on this device, one storage key each. */
export const deviceDataSchemas = {
  preferences: z.object({
    appearance: z.enum(APPEARANCES),
    syncEnabled: z.boolean(),
    remindersEnabled: z.boolean(),
    /** Set while the daily reminder is on. */
    dailyReminderMinuteOfDay: z.optional(z.int()),
    /** When a backup last went to the share sheet, which does not report a cancellation. */
    lastBackupAt: z.nullable(z.number()),
    /** When a backup was last written to a directory that the user picked. */
    lastSavedBackupAt: z.optional(z.number()),
    isSetupCardDismissed: z.boolean(),
    /** A dismissal lasts until the end of this date's school year. */
    setupCardDismissedDate: z.optional(z.iso.date()),
    areShortcutsDisabled: z.optional(z.boolean()),
  }),
  /** The storefront's response on this device. */
  entitlement: entitlementSchema,
  /** What the subscription of a linked device grants. */
  linkedEntitlement: entitlementSchema,
  /** The ids of the latest timer commands, so that a second delivery changes nothing. */
  appliedCommandIds: z.array(z.string()),
  /** Names the automatic backup that this storage may replace. An emptied storage gets a new one. */
  backupSeriesId: z.nullable(z.string()),
  /** `null` on a device that is not linked to a sync account. */
  syncLink: z.nullable(
    z.object({
      cursor: z.nullable(z.string()),
      firstSyncStep: z.nullable(z.enum(['download', 'upload'])),
      /** The rows that failed to decrypt, until the user dismisses the notice. */
      unreadableRowCount: z.int(),
    }),
  ),
  /** The account that the cursor and the outbox refer to. If it is not the key's, both are reset. */
  syncAccountId: z.nullable(z.string()),
  /** Why the device is no longer linked, until the user dismisses the notice. */
  syncUnlinkReason: z.nullable(z.enum([...RETIRE_REASONS, 'keyMissing'])),
  /** Added to the device's time in `updatedAt`. It is 0 unless the sync server's time differs. */
  clockOffsetMs: z.number(),
};

export type DeviceDataKey = keyof typeof deviceDataSchemas;
export type DeviceData = { [Key in DeviceDataKey]: z.infer<(typeof deviceDataSchemas)[Key]> };
export type Preferences = DeviceData['preferences'];
export type SyncLink = NonNullable<DeviceData['syncLink']>;
export type UnlinkReason = NonNullable<DeviceData['syncUnlinkReason']>;

export const DEFAULT_DEVICE_DATA: DeviceData = {
  preferences: {
    appearance: 'system',
    syncEnabled: false,
    remindersEnabled: true,
    lastBackupAt: null,
    isSetupCardDismissed: false,
  },
  entitlement: null,
  linkedEntitlement: null,
  appliedCommandIds: [],
  backupSeriesId: null,
  syncLink: null,
  syncAccountId: null,
  syncUnlinkReason: null,
  clockOffsetMs: 0,
};
