import { useCallback, useState } from 'react';
import { HolidayCandidateRow } from '../../components/absences/HolidayCandidateRow';
import { KeptCandidatesNotice } from '../../components/absences/KeptCandidatesNotice';
import { useHolidayPreview } from '../../components/absences/useHolidayPreview';
import { useHolidaySubmission } from '../../components/absences/useHolidaySubmission';
import { PeriodStepper } from '../../components/dates/PeriodStepper';
import { useSchoolYear } from '../../components/dates/useSchoolYear';
import { SheetFrame, useSheetScrollProps } from '../../components/layout/Sheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { RowList } from '../../components/ui/RowList';
import type * as publicHolidays from '../../domain/absences/publicHolidays';
import type { CalendarDate, DateRange } from '../../domain/time/calendarDate';
import { useLocale } from '../../locales/LocaleProvider';
import { AreaPicker } from './AreaPicker';
import { HolidayAttribution } from './HolidayAttribution';
import { useAreaSelection } from './useAreaSelection';

export type HolidaySource = typeof publicHolidays;

export function PublicHolidaysForm(props: { source: HolidaySource; initialDate?: CalendarDate }) {
  const { source } = props;
  const { t, language } = useLocale();
  const scrollProps = useSheetScrollProps();
  const [selectedDate, setSelectedDate] = useState(props.initialDate);
  const { range, moveYear } = useSchoolYear(selectedDate, setSelectedDate);
  const { path, levels, selectArea } = useAreaSelection(source.listAreas);
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);

  const listSuggestions = useCallback(
    (year: DateRange) => source.listPublicHolidays(path, year, language),
    [source, path, language],
  );
  const preview = useHolidayPreview(range, listSuggestions);
  const { candidates } = preview;
  const action = useHolidaySubmission(preview);
  const pickerLevel = levels.find(({ index }) => index === pickerIndex);

  if (pickerLevel) {
    return (
      <AreaPicker
        level={pickerLevel}
        onSelect={(code) => selectArea(pickerLevel.index, code)}
        onClose={() => setPickerIndex(null)}
      />
    );
  }

  const header = (
    <>
      <PeriodStepper preset="schoolYear" range={range} onMove={moveYear} />
      <RowGroup>
        {levels.map(({ index, title, selectedArea }) => (
          <Row
            key={index}
            title={title}
            value={selectedArea?.name ?? t('holidays.public.choose')}
            onPress={() => setPickerIndex(index)}
          />
        ))}
      </RowGroup>
      {path.length === 1 && levels.length > 1 && (
        <Notice kind="info" message={t('holidays.public.nationwideOnly')} />
      )}
      <KeptCandidatesNotice candidates={preview.keptCandidates} />
      {candidates.length === 0 && (
        <EmptyState
          icon="globe"
          message={t(path.length === 0 ? 'holidays.public.noCountry' : 'holidays.public.noDays')}
        />
      )}
    </>
  );

  return (
    <SheetFrame title={t('holidays.public.title')} action={action}>
      <RowList
        scrollProps={scrollProps}
        header={header}
        footer={<HolidayAttribution />}
        items={candidates}
        getKey={({ key }) => key}
        renderRow={(candidate) => (
          <HolidayCandidateRow
            candidate={candidate}
            onToggle={() =>
              preview.editCandidates([candidate.key], { isSelected: !candidate.isSelected })
            }
          />
        )}
      />
    </SheetFrame>
  );
}
