import { useNavigation } from '@react-navigation/native';
import type { DateRange } from '../../domain/time/calendarDate';
import { useCategoryLookup } from '../categories/useCategoryLookup';
import { ColorDot } from './ReportCard';
import { ShareRow } from './ShareRow';

interface CategoryShareRowProps {
  share: { categoryId: string; recordedMinutes: number; percentage: number };
  range: DateRange;
}

/** Opens the category's entries in `range`. */
export function CategoryShareRow({ share, range }: CategoryShareRowProps) {
  const navigation = useNavigation();
  const { categoryId, recordedMinutes, percentage } = share;
  const { name, color } = useCategoryLookup()(categoryId);
  return (
    <ShareRow
      marker={<ColorDot color={color} />}
      label={name}
      minutes={recordedMinutes}
      percentage={percentage}
      onPress={() =>
        navigation.navigate('EntryList', { reportRange: range, filters: { range, categoryId } })
      }
    />
  );
}
