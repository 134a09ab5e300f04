import { useState } from 'react';
import { describeBalanceEffect } from '../../components/balance/describeBalance';
import { useOverallBalance } from '../../components/balance/useBalance';
import { DateRow } from '../../components/dates/DateTimeRows';
import { Sheet } from '../../components/layout/Sheet';
import { useEditorSheet } from '../../components/layout/useEditorSheet';
import { useSchedules } from '../../components/schedules/useSchedules';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { NumberRow } from '../../components/ui/NumberRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import {
  ADJUSTMENT_DIRECTIONS,
  type AdjustmentDraft,
  type AdjustmentFields,
  parseAdjustmentDraft,
  toAdjustmentDraft,
} from '../../domain/balance/adjustmentDraft';
import { MAX_REASON_LENGTH } from '../../domain/records/records';
import { getFirstSchedule } from '../../domain/schedules/scheduleHistory';
import { addDays } from '../../domain/time/calendarDate';
import { useTodayDate } from '../../hooks/useClock';
import { useAppStore, useStoreState } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { deleteAdjustment, saveAdjustment } from '../../store/actions/adjustmentActions';
import { ReasonField, type ReasonPreset } from './ReasonField';

export function AdjustmentEditorSheet({ route }: ScreenProps<'AdjustmentEditor'>) {
  const store = useAppStore();
  const locale = useLocale();
  const { t } = locale;
  const todayDate = useTodayDate();
  const trackingStartDate = getFirstSchedule(useSchedules()).validFromDate;
  const overallMinutes = useOverallBalance();
  const [id] = useState(() => route.params.adjustmentId ?? store.createId());
  const adjustments = useStoreState((state) => state.balanceAdjustments);
  const stored = adjustments.find((adjustment) => adjustment.id === id);
  const [original] = useState(stored);
  const [draft, setDraft] = useState<AdjustmentDraft>(() =>
    original
      ? toAdjustmentDraft(original)
      : { date: todayDate, direction: 'add', hoursText: '', reason: '' },
  );
  const [isDatePicked, setIsDatePicked] = useState(original !== undefined);
  const [showsEmptyErrors, setShowsEmptyErrors] = useState(false);
  const sheet = useEditorSheet(draft);
  const otherAdjustments = adjustments.filter((adjustment) => adjustment !== stored);
  const { fields, errors } = parseAdjustmentDraft(draft, otherAdjustments);

  function getErrorMessage(field: keyof typeof errors): string | undefined {
    const error = errors[field];
    if (!error || (draft[field] === '' && !showsEmptyErrors)) return undefined;
    if (error === 'unsupportedDate') return t('common.unsupportedDate');
    return t(`balance.editor.errors.${error}`, { limit: MAX_REASON_LENGTH });
  }

  /** Today's overall balance includes an adjustment from its date on. */
  function describeEffect(next: AdjustmentFields | undefined): string {
    const getMinutes = (adjustment?: AdjustmentFields) =>
      adjustment && adjustment.date <= todayDate ? adjustment.minutes : 0;
    const nextMinutes = overallMinutes - getMinutes(stored) + getMinutes(next);
    return describeBalanceEffect({ previousMinutes: overallMinutes, nextMinutes }, locale);
  }

  function selectPreset(preset: ReasonPreset): void {
    const isBroughtAlong = preset === 'broughtAlong';
    const presetDate = isBroughtAlong ? addDays(trackingStartDate, -1) : todayDate;
    setDraft({
      ...draft,
      reason: t(`balance.editor.presets.${preset}`),
      direction: isBroughtAlong ? 'add' : 'subtract',
      date: isDatePicked || presetDate > todayDate ? draft.date : presetDate,
    });
  }

  function submitAdjustment(): void {
    setShowsEmptyErrors(true);
    const submit = original ? sheet.submitChanges : sheet.submit;
    if (fields) void submit(() => saveAdjustment(store, id, fields));
  }

  return (
    <Sheet
      title={t(original ? 'balance.editor.editTitle' : 'balance.adjustments.add')}
      action={{ label: t('common.save'), onPress: submitAdjustment }}
    >
      <ReasonField
        text={draft.reason}
        error={getErrorMessage('reason')}
        onChangeText={(reason) => setDraft({ ...draft, reason })}
        onSelectPreset={selectPreset}
      />
      <SegmentedControl
        accessibilityLabel={t('balance.editor.direction')}
        options={ADJUSTMENT_DIRECTIONS.map((value) => ({
          value,
          label: t(`balance.editor.directions.${value}`),
        }))}
        value={draft.direction}
        onChange={(direction) => setDraft({ ...draft, direction })}
      />
      <RowGroup>
        <NumberRow
          kind="hours"
          title={t('balance.editor.hours')}
          text={draft.hoursText}
          error={getErrorMessage('hoursText')}
          onChangeText={(hoursText) => setDraft({ ...draft, hoursText })}
        />
        <DateRow
          title={t('common.date')}
          value={draft.date}
          error={getErrorMessage('date')}
          onChange={(date) => {
            setIsDatePicked(true);
            setDraft({ ...draft, date });
          }}
        />
      </RowGroup>
      {fields && fields.date <= todayDate && (
        <Notice kind="info" message={describeEffect(fields)} />
      )}
      {original && (
        <Button
          variant="destructive"
          icon="trash"
          label={t('balance.editor.delete')}
          onPress={() =>
            sheet.submitDeletion(
              { title: t('balance.editor.deleteTitle'), message: describeEffect(undefined) },
              () => deleteAdjustment(store, original),
            )
          }
        />
      )}
    </Sheet>
  );
}
