import { joinClassName } from '../../domain/classes/classNames';
import type { SlotFields } from '../../domain/timetable/timetable';
import { useLocale } from '../../locales/LocaleProvider';
import { useCategoryLookup } from '../categories/useCategoryLookup';
import { Row, type RowProps } from '../ui/Row';

interface SlotRowProps extends Omit<RowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  slot: SlotFields;
  /** Follows the slot's times and place. */
  detail?: string;
}

export function SlotRow({ slot, detail, ...rowProps }: SlotRowProps) {
  const { t, formatTimeRange, formatWeekday } = useLocale();
  const { name, color, icon } = useCategoryLookup()(slot.categoryId);
  const title = joinClassName(name, slot);
  const details = [
    formatTimeRange(slot.startMinuteOfDay, slot.endMinuteOfDay),
    t(`common.places.${slot.place}`),
    detail,
  ].filter(Boolean);
  return (
    <Row
      isEmphasized
      icon={icon}
      iconColor={color}
      title={title}
      subtitle={details.join(' · ')}
      accessibilityLabel={[title, formatWeekday(slot.weekday, 'weekday'), ...details].join(', ')}
      {...rowProps}
    />
  );
}
