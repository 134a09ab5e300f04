import { type Place, PLACES } from '../../domain/records/records';
import { useLocale } from '../../locales/LocaleProvider';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

export function PlacePicker(props: { place: Place; onChange: (place: Place) => void }) {
  const { t } = useLocale();
  return (
    <Section title={t('common.place')}>
      <SegmentedControl
        accessibilityLabel={t('common.place')}
        options={PLACES.map((value) => ({ value, label: t(`common.places.${value}`) }))}
        value={props.place}
        onChange={props.onChange}
      />
    </Section>
  );
}
