import { useSyncEngine } from '../../src/components/sync/useSync';
import { BILLING_OUTCOMES } from '../billing.fake';
import type { FakeServices } from '../fakeServices';
import { SYNC_CONDITIONS } from '../syncClient.fake';
import { StateSection } from './StateSection';

export function FakeServiceSections({ services }: { services: FakeServices }) {
  const syncEngine = useSyncEngine();
  return (
    <>
      <StateSection
        title="Billing"
        states={BILLING_OUTCOMES}
        stateStore={services.billing.outcome}
      />
      {services.syncClient && (
        <StateSection
          title="Sync"
          states={SYNC_CONDITIONS}
          stateStore={services.syncClient.condition}
          onChange={syncEngine?.requestSync}
        />
      )}
    </>
  );
}
