import { useState } from 'react';
import { DateRow, TimeRow } from '../../components/dates/DateTimeRows';
import { NumberRow } from '../../components/ui/NumberRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import type { DraftContext } from '../../domain/entries/draftMoments';
import {
  changeDraftDuration,
  changeDraftTimes,
  type DraftResolution,
  endDraftNow,
  type EntryDraft,
  moveDraftStart,
} from '../../domain/entries/entryDraft';
import { addDays, MINUTES_PER_DAY } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/duration';
import { toEpochMinute } from '../../domain/time/localTime';
import { parseHours } from '../../domain/time/numberInput';
import { useLocale } from '../../locales/LocaleProvider';
import { EarlierStartButtons } from './EarlierStartButtons';

interface EntryTimeFieldsProps {
  draft: EntryDraft;
  context: DraftContext;
  resolution: DraftResolution;
  hasOverlap: boolean;
  onChange: (draft: EntryDraft) => void;
  onDurationValidityChange: (isValid: boolean) => void;
}

function parseEntryDuration(text: string): number | null {
  const minutes = parseHours(text);
  return minutes !== null && minutes > 0 && minutes <= MINUTES_PER_DAY ? minutes : null;
}

export function EntryTimeFields({ draft, context, resolution, ...props }: EntryTimeFieldsProps) {
  const { t, formatDate } = useLocale();
  // The raw duration input. It is `null` while the duration is derived from the times.
  const [durationText, setDurationText] = useState<string | null>(null);
  const { entry, error } = resolution;
  const hasEnd = draft.endMinuteOfDay !== null;
  const isDurationInvalid = durationText !== null && parseEntryDuration(durationText) === null;
  const entryMinutes = entry?.end ? toEpochMinute(entry.end) - toEpochMinute(entry.start) : null;
  const timeError =
    error && error !== 'unsupportedDate' && error !== 'noteTooLong'
      ? t(`entryEditor.errors.${error}`)
      : undefined;
  // On a small screen the overlap notice is scrolled out of view, while Save is not.
  const timeHint = props.hasOverlap ? t('entryEditor.overlapHint') : undefined;
  const endDate = formatDate(addDays(draft.date, draft.endDayOffset), 'short');

  function changeTimes(changedDraft: EntryDraft): void {
    setDurationText(null);
    props.onDurationValidityChange(true);
    props.onChange(changedDraft);
  }

  function changeDuration(text: string): void {
    const minutes = parseEntryDuration(text);
    setDurationText(text);
    props.onDurationValidityChange(minutes !== null);
    if (minutes !== null) props.onChange(changeDraftDuration(draft, minutes, context));
  }

  return (
    <>
      <RowGroup>
        <DateRow
          title={t('common.date')}
          value={draft.date}
          error={error === 'unsupportedDate' ? t('common.unsupportedDate') : undefined}
          onChange={(date) => changeTimes({ ...draft, date })}
        />
        <TimeRow
          title={t('common.start')}
          subtitle={hasEnd ? undefined : timeHint}
          value={draft.startMinuteOfDay}
          error={hasEnd ? undefined : timeError}
          onChange={(startMinuteOfDay) =>
            changeTimes(changeDraftTimes(draft, { startMinuteOfDay }))
          }
        />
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
        {draft.endMinuteOfDay !== null && (
          <TimeRow
            title={t('common.end')}
            subtitle={timeHint}
            value={draft.endMinuteOfDay}
            error={timeError}
            onChange={(endMinuteOfDay) => changeTimes(changeDraftTimes(draft, { endMinuteOfDay }))}
          />
        )}
        {hasEnd && (
          <NumberRow
            kind="hours"
            title={t('entryEditor.duration')}
            text={durationText ?? (entryMinutes === null ? '' : formatDuration(entryMinutes))}
            error={isDurationInvalid ? t('entryEditor.errors.invalidDuration') : undefined}
            onChangeText={changeDuration}
            onBlur={isDurationInvalid ? undefined : () => setDurationText(null)}
          />
        )}
        {hasEnd && (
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
      {!hasEnd && (
        <EarlierStartButtons
          onPress={(minutes) => changeTimes(moveDraftStart(draft, -minutes, context))}
        />
      )}
    </>
  );
}
