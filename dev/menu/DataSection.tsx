import { reloadAppAsync } from 'expo';
import { Row } from '../../src/components/ui/Row';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Section } from '../../src/components/ui/Section';
import { useServices } from '../../src/hooks/useServices';
import { useAppStore } from '../../src/hooks/useStoreState';
import { useLocale } from '../../src/locales/LocaleProvider';
import type { RecordChanges } from '../../src/store/appStore';
import { createSampleRecords } from '../sampleData';
import { writeRecords } from '../writeRecords';

export function DataSection({ clearStorage }: { clearStorage: () => Promise<void> }) {
  const store = useAppStore();
  const { storage } = useServices();
  const locale = useLocale();

  async function replaceData(records: RecordChanges) {
    await store.flushWrites();
    await clearStorage();
    await writeRecords(storage, records);
    await reloadAppAsync();
  }

  return (
    <Section title="Data" footer="Both replace everything on this device and restart the app.">
      <RowGroup>
        <Row
          icon="calendar"
          title="Load sample school year"
          onPress={() => replaceData(createSampleRecords({ nowMs: Date.now(), locale }))}
        />
        <Row icon="trash" title="Reset data" onPress={() => replaceData({})} />
      </RowGroup>
    </Section>
  );
}
