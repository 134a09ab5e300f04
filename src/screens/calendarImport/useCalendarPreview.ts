import { useCallback, useState } from 'react';
import { useHolidayPreview } from '../../components/absences/useHolidayPreview';
import { useDiscardConfirmation } from '../../components/layout/useConfirmation';
import {
  type CalendarType,
  setSuggestionType,
} from '../../domain/absences/calendars/calendarSuggestions';
import type { DateRange } from '../../domain/time/calendarDate';
import { useCalendarFile } from './useCalendarFile';

/** Joins the picked file, the type for all its periods and the user's edits. */
export function useCalendarPreview(range: DateRange) {
  const { years, pickFile, ...file } = useCalendarFile(range);
  const confirmDiscard = useDiscardConfirmation();
  const [chosenType, setCalendarType] = useState<CalendarType | null>(null);
  const listSuggestions = useCallback(
    ({ fromDate }: DateRange) => {
      const suggestions = years?.[fromDate]?.suggestions ?? [];
      return chosenType ? setSuggestionType(suggestions, chosenType) : suggestions;
    },
    [years, chosenType],
  );
  const preview = useHolidayPreview(range, listSuggestions);
  const isPublicCalendar = file.year?.suggestions[0]?.draft.type === 'publicHoliday';
  const calendarType: CalendarType = chosenType ?? (isPublicCalendar ? 'publicHoliday' : 'holiday');

  async function replaceFile(): Promise<void> {
    if (preview.hasDraftEdits && !(await confirmDiscard())) return;
    if (!(await pickFile())) return;
    preview.clearEdits();
    setCalendarType(null);
  }

  return { file, preview, calendarType, setCalendarType, replaceFile };
}
