import { Card } from '../../components/ui/Card';
import { Stat, StatRow } from '../../components/ui/Stat';
import { sumIntervalMinutes } from '../../domain/time/dayInterval';
import {
  hasRotatingSlot,
  isInRotationWeek,
  ROTATION_WEEKS,
} from '../../domain/timetable/timetable';
import { useLocale } from '../../locales/LocaleProvider';
import { WeekGrid, type WeekGridProps } from './WeekGrid';

export function TimetableOverview({ slots, weekdays }: WeekGridProps) {
  const { t } = useLocale();
  return (
    <Card>
      <StatRow>
        {(hasRotatingSlot(slots) ? ROTATION_WEEKS : [null]).map((week) => (
          <Stat
            key={String(week)}
            variant="title"
            label={t(`timetable.rotations.${week ?? 'every'}`)}
            minutes={sumIntervalMinutes(slots.filter((slot) => isInRotationWeek(slot, week)))}
          />
        ))}
      </StatRow>
      <WeekGrid slots={slots} weekdays={weekdays} />
    </Card>
  );
}
