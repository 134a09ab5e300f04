import { PRODUCT_IDS } from '../src/domain/subscription/plans';
import { getDeviceLocale } from '../src/locales/deviceLocale';
import { expoCipher } from '../src/services/expoCipher';
import { consoleLogger } from '../src/services/logger';
import { FORMAT_VERSION } from '../src/store/persistence/storageFormat';
import { deriveAccountKeys } from '../src/sync/encryption/accountKeys';
import { encryptRow } from '../src/sync/encryption/rowCipher';
import { type Cursor, LIMITS } from '../src/sync/protocol';
import { createSyncClient } from '../src/sync/syncClient';
import type { SyncTransport } from '../src/sync/transport';
import { flattenRecords } from '../src/sync/typedRecords';
import { createSampleRecords } from './sampleData';
import { SAMPLE_SYNC_CODE } from './sampleSyncCode';

/**
 * `newerFormat` has a row of a newer app, and `corrupt` a row that is no record. In `stalled` only
 * the first page arrives. With `stalledUpload`, no push gets a response.
 */
export const SAMPLE_ACCOUNT_KINDS = [
  'complete',
  'newerFormat',
  'corrupt',
  'stalled',
  'stalledUpload',
] as const;

type SampleAccountKind = (typeof SAMPLE_ACCOUNT_KINDS)[number];

async function pushEmptyRow(backend: SyncTransport, formatVersion: number): Promise<Cursor> {
  const { accessToken, encryptionKey, getRowId } = deriveAccountKeys(SAMPLE_SYNC_CODE);
  const content = { formatVersion, value: {} };
  const row = await encryptRow(await expoCipher.importKey(encryptionKey), getRowId(''), content);
  return (await backend.push(accessToken, { baseCursor: null, records: [row] })).cursor;
}

async function uploadSampleAccount(backend: SyncTransport, kind: SampleAccountKind) {
  const options = { transport: backend, cipher: expoCipher, logger: consoleLogger };
  const client = await createSyncClient(SAMPLE_SYNC_CODE, { ...options, onServerTime() {} });
  await client.createAccount();
  const subscription = { productId: PRODUCT_IDS.yearly, expiresAt: null, checkedAt: Date.now() };
  await client.writeSubscription('sample-phone', subscription);
  const sample = createSampleRecords({ nowMs: Date.now(), locale: getDeviceLocale() });
  const records = flattenRecords(sample);
  let cursor: Cursor | null = null;
  if (kind === 'newerFormat') cursor = await pushEmptyRow(backend, FORMAT_VERSION + 1);
  if (kind === 'corrupt') cursor = await pushEmptyRow(backend, FORMAT_VERSION);
  while (records.length > 0) {
    ({ cursor } = await client.push(records.splice(0, LIMITS.pushRecordCount), cursor));
  }
}

/** Adds the account of `SAMPLE_SYNC_CODE`: the sample school year, and a phone's subscription. */
export function addSampleAccount(backend: SyncTransport, kind: SampleAccountKind): SyncTransport {
  const upload = uploadSampleAccount(backend, kind);
  return {
    ...backend,
    listSubscriptions: (token) => upload.then(() => backend.listSubscriptions(token)),
    push: kind === 'stalledUpload' ? () => new Promise(() => {}) : backend.push,
    async pull(token, request, signal) {
      await upload;
      if (kind !== 'stalled') return backend.pull(token, request, signal);
      if (request.cursor !== null) return new Promise(() => {});
      return backend.pull(token, { ...request, limit: 100 });
    },
  };
}
