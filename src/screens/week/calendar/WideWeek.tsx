import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LongEntryNotice } from '../../../components/entries/LongEntryNotice';
import { UntrackedTimeNotice } from '../../../components/reports/UntrackedTimeNotice';
import { Columns } from '../../../components/ui/Columns';
import type { Report } from '../../../domain/counting/report';
import { spacing } from '../../../theme/tokens';
import { WeekSuggestions } from '../WeekSuggestions';
import { CategoryLegend } from './CategoryLegend';
import { WeekCalendar } from './WeekCalendar';

interface WideWeekProps {
  week: Report;
  summary: ReactNode;
  absencesRow: ReactNode;
}

/** Week's content in a wide window, where the calendar replaces the list of days. */
export function WideWeek({ week, summary, absencesRow }: WideWeekProps) {
  return (
    <View style={styles.stack}>
      <Columns
        leading={summary}
        trailing={
          <>
            <CategoryLegend week={week} />
            {absencesRow}
          </>
        }
      />
      <WeekSuggestions range={week.range} />
      <LongEntryNotice entries={week.entries} />
      <UntrackedTimeNotice report={week} />
      <WeekCalendar week={week} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
