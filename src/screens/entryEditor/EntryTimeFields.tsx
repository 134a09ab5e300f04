import { useState } from 'react';
import { DateRow, TimeRow } from '../../components/dates/DateTimeRows';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { DraftContext } from '../../domain/entries/draftMoments';
import {
  changeDraftDate,
  changeDraftDuration,
  changeDraftEnd,
  changeDraftStart,
  endDraftNow,
  moveDraftStart,
} from '../../domain/entries/draftTimes';
import { type DurationInput, parseDurationInput } from '../../domain/entries/durationInput';
import { isInFuture } from '../../domain/entries/entryChecks';
import type { DraftResolution, EntryDraft } from '../../domain/entries/entryDraft';
import { addDays } from '../../domain/time/calendarDate';
import { toEpochMinute } from '../../domain/time/localTime';
import { useLocale } from '../../locales/LocaleProvider';
import { DurationRow } from './DurationRow';
import { EarlierStartButtons } from './EarlierStartButtons';
import { FutureNotice } from './FutureNotice';

interface EntryTimeFieldsProps {
  draft: EntryDraft;
  context: DraftContext;
  /** Of the draft without its note. */
  resolution: DraftResolution;
  hasOverlap: boolean;
  onChange: (draft: EntryDraft) => void;
  onDurationValidityChange: (isValid: boolean) => void;
}

export function EntryTimeFields({ draft, context, resolution, ...props }: EntryTimeFieldsProps) {
  const { t, formatDate } = useLocale();
  const [durationInput, setDurationInput] = useState<DurationInput | null>(null);
  const { entry, error, field } = resolution;
  const hasEnd = draft.endMinuteOfDay !== null;
  const hasClockTimes = !draft.hasNoClockTimes;
  const isFuture = !!entry && isInFuture(entry, context.nowMs);
  const timeError =
    error && error !== 'unsupportedDate' && error !== 'noteTooLong'
      ? t(`entryEditor.errors.${error}`)
      : undefined;
  // On a small screen the notices are scrolled out of view, while Save is not.
  const timeHint = props.hasOverlap ? t('entryEditor.overlapHint') : undefined;
  const dateHint = isFuture ? t('timer.inFuture') : undefined;
  const endDate = formatDate(addDays(draft.date, draft.endDayOffset), 'short');

  function changeTimes(changedDraft: EntryDraft): void {
    setDurationInput(null);
    props.onDurationValidityChange(true);
    props.onChange(changedDraft);
  }

  function changeDurationInput(input: DurationInput | null): void {
    setDurationInput(input);
    if (!input) return;
    const { durationMinutes } = parseDurationInput(input);
    props.onDurationValidityChange(durationMinutes !== undefined);
    if (durationMinutes) props.onChange(changeDraftDuration(draft, durationMinutes, context));
  }

  return (
    <>
      <RowGroup>
        <DateRow
          title={t('common.date')}
          subtitle={dateHint}
          value={draft.date}
          error={field === 'date' ? t('common.unsupportedDate') : undefined}
          onChange={(date) => changeTimes(changeDraftDate(draft, date))}
        />
        {hasClockTimes && (
          <TimeRow
            title={t('common.start')}
            subtitle={hasEnd ? undefined : timeHint}
            value={draft.startMinuteOfDay}
            error={field === 'start' ? timeError : undefined}
            onChange={(minuteOfDay) => changeTimes(changeDraftStart(draft, minuteOfDay, context))}
          />
        )}
        {context.original?.end === null && (
          <SwitchRow
            title={t('entryEditor.stillRunning')}
            value={!hasEnd}
            onChange={(isRunning) =>
              changeTimes(
                isRunning ? { ...draft, endMinuteOfDay: null } : endDraftNow(draft, context),
              )
            }
          />
        )}
        {hasClockTimes && draft.endMinuteOfDay !== null && (
          <TimeRow
            title={t('common.end')}
            subtitle={timeHint}
            value={draft.endMinuteOfDay}
            error={field === 'end' ? timeError : undefined}
            onChange={(minuteOfDay) => changeTimes(changeDraftEnd(draft, minuteOfDay))}
          />
        )}
        {hasEnd && (
          <DurationRow
            durationMinutes={
              entry?.end ? toEpochMinute(entry.end) - toEpochMinute(entry.start) : null
            }
            input={durationInput}
            onChangeInput={changeDurationInput}
            onSelect={(minutes) => changeTimes(changeDraftDuration(draft, minutes, context))}
          />
        )}
        {hasClockTimes && hasEnd && (
          <SwitchRow
            title={t('entryEditor.endsNextDay')}
            subtitle={
              draft.endDayOffset > 0 ? t('entryEditor.endsOn', { date: endDate }) : undefined
            }
            value={draft.endDayOffset > 0}
            onChange={(isOvernightChosen) =>
              changeTimes({ ...draft, isOvernightChosen, endDayOffset: isOvernightChosen ? 1 : 0 })
            }
          />
        )}
      </RowGroup>
      {isFuture && <FutureNotice draft={draft} context={context} onChange={changeTimes} />}
      {!hasEnd && !isFuture && (
        <EarlierStartButtons
          onPress={(minutes) => changeTimes(moveDraftStart(draft, -minutes, context))}
        />
      )}
    </>
  );
}
