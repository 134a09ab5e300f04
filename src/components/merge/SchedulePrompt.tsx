import { View } from 'react-native';
import { MERGE_SIDES, type MergeSide, type ScheduleJoin } from '../../domain/merging/scheduleJoin';
import { getWorkdays } from '../../domain/schedules/workSchedule';
import { useLocale } from '../../locales/LocaleProvider';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { describeWeeklyHours } from './describeEffects';

export type MergeSource = 'backup' | 'account';

interface SchedulePromptProps {
  join: ScheduleJoin;
  source: MergeSource;
  chosenSide: MergeSide;
  onChange: (side: MergeSide) => void;
}

export function SchedulePrompt({ join, source, chosenSide, onChange }: SchedulePromptProps) {
  const locale = useLocale();
  const { t, formatDate, formatWeekday } = locale;
  const { conflict } = join;
  if (!conflict) return null;
  const title = t('merge.question.title', { date: formatDate(join.fromDate, 'medium') });
  return (
    <Section title={title} footer={t('merge.question.hint')}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {MERGE_SIDES.map((side) => {
            const origin = t(`merge.question.${side === 'device' ? side : source}`);
            const workdays = getWorkdays(conflict[side]).map((day) =>
              formatWeekday(day, 'weekdayShort'),
            );
            return (
              <Row
                key={side}
                role="radio"
                aria-checked={side === chosenSide}
                title={describeWeeklyHours(conflict[side], locale)}
                subtitle={`${origin} · ${workdays.join(', ')}`}
                trailingIcon={side === chosenSide ? 'checkCircle' : 'circle'}
                onPress={() => onChange(side)}
              />
            );
          })}
        </RowGroup>
      </View>
    </Section>
  );
}
