import { useSyncEngine } from '../../src/components/sync/useSync';
import { BILLING_OUTCOMES } from '../billing.fake';
import type { FakeServices } from '../fakeServices';
import { TRANSPORT_CONDITIONS } from '../syncTransport.fake';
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
      {services.syncTransport && (
        <StateSection
          title="Sync"
          states={TRANSPORT_CONDITIONS}
          stateStore={services.syncTransport.condition}
          onChange={syncEngine?.requestSync}
        />
      )}
    </>
  );
}
