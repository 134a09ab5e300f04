import { useMemo, useState } from 'react';
import { HolidayCandidateRow } from '../../components/absences/HolidayCandidateRow';
import { useHolidaySubmission } from '../../components/absences/useHolidaySubmission';
import { PeriodStepper } from '../../components/dates/PeriodStepper';
import { useSchoolYear } from '../../components/dates/useSchoolYear';
import { SheetFrame, useSheetScrollProps } from '../../components/layout/Sheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { RowList } from '../../components/ui/RowList';
import { isAlreadyAdded } from '../../domain/absences/holidayCandidates';
import type * as publicHolidays from '../../domain/absences/publicHolidays';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { AreaPicker } from './AreaPicker';
import { HolidayAttribution } from './HolidayAttribution';
import { useAreaSelection } from './useAreaSelection';

export type HolidaySource = typeof publicHolidays;

export function PublicHolidaysForm(props: { source: HolidaySource; initialDate?: CalendarDate }) {
  const { source } = props;
  const { t, language } = useLocale();
  const scrollProps = useSheetScrollProps();
  const absences = useStoreState((state) => state.absences);
  const { range, moveYear } = useSchoolYear(props.initialDate);
  const { path, levels, selectArea } = useAreaSelection(source.listAreas);
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);
  const [selectionByKey, setSelectionByKey] = useState<Record<string, boolean>>({});

  const holidays = useMemo(
    () => source.listPublicHolidays(path, range, language),
    [source, path, range, language],
  );
  const candidates = holidays.map((holiday) => ({
    ...holiday,
    isSelected: selectionByKey[holiday.key] ?? holiday.isSelected,
  }));
  const action = useHolidaySubmission(candidates, null);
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
            isAdded={isAlreadyAdded(candidate.draft, absences)}
            onToggle={() =>
              setSelectionByKey({ ...selectionByKey, [candidate.key]: !candidate.isSelected })
            }
          />
        )}
      />
    </SheetFrame>
  );
}
