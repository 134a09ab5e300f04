import { OfflineError } from '../src/sync/transport';
import { describeSyncContract } from '../test/syncContract';
import {
  CONTRACT_ACCOUNT_BYTES,
  createRecord,
  openAccount,
  startWaitingPull,
} from '../test/syncContract/fixtures';
import { createFakeSyncBackend } from './syncBackend.fake';
import { createFakeTransport } from './syncTransport.fake';

const backend = createFakeSyncBackend({ accountBytes: CONTRACT_ACCOUNT_BYTES });

describeSyncContract({
  getTransport: () => createFakeTransport(backend),
  async takeSnapshot() {
    const dump = backend.dump();
    return async () => backend.restore(dump);
  },
});

describe('conditions', () => {
  it.each([
    ['offline', { name: 'OfflineError' }],
    ['failing', { code: 'unavailable' }],
    ['overQuota', { code: 'quotaExceeded' }],
  ] as const)('rejects a push while %s', async (condition, error) => {
    const transport = createFakeTransport(backend);
    const { push } = await openAccount(transport);

    transport.condition.setState(condition);

    await expect(push(createRecord('a'))).rejects.toMatchObject(error);
  });

  it('rejects a waiting pull on going offline', async () => {
    const transport = createFakeTransport(backend);
    const pull = await startWaitingPull(transport, (await openAccount(transport)).token);

    transport.condition.setState('offline');

    expect(await pull.getOutcome()).toBeInstanceOf(OfflineError);
  });
});
