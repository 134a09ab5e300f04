import type { TimetableRotation } from '../../domain/records/records';
import { useLocale } from '../../locales/LocaleProvider';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

interface RotationPickerProps {
  rotations: readonly TimetableRotation[];
  rotation: TimetableRotation;
  footer?: string;
  onChange: (rotation: TimetableRotation) => void;
}

export function RotationPicker({ rotations, rotation, footer, onChange }: RotationPickerProps) {
  const { t } = useLocale();
  return (
    <Section title={t('timetable.repeats')} footer={footer}>
      <SegmentedControl
        accessibilityLabel={t('timetable.repeats')}
        options={rotations.map((value) => ({ value, label: t(`timetable.rotations.${value}`) }))}
        value={rotation}
        onChange={onChange}
      />
    </Section>
  );
}
