import { describeAccounts } from './accounts';
import type { ContractSubject } from './fixtures';
import { describeLimits } from './limits';
import { describeRecords } from './records';
import { describeSubscriptions } from './subscriptions';
import { describeWaiting } from './waiting';

/** The tests that both the real sync server and its fake must pass. */
export function describeSyncContract(subject: ContractSubject): void {
  describe('accounts', () => describeAccounts(subject));
  describe('records', () => describeRecords(subject));
  describe('waiting pulls', () => describeWaiting(subject));
  describe('subscription records', () => describeSubscriptions(subject));
  describe('limits', () => describeLimits(subject));
}
