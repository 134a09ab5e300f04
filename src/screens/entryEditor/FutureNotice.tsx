import { Notice } from '../../components/ui/Notice';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import type { DraftContext } from '../../domain/entries/draftMoments';
import {
  changeDraftDate,
  findLatestPastDate,
  startDraftNow,
} from '../../domain/entries/draftTimes';
import type { EntryDraft } from '../../domain/entries/entryDraft';
import { useLocale } from '../../locales/LocaleProvider';

interface FutureNoticeProps {
  draft: EntryDraft;
  context: DraftContext;
  onChange: (draft: EntryDraft) => void;
}

/** Offers the latest date on which the draft's times lie in the past. */
export function FutureNotice({ draft, context, onChange }: FutureNoticeProps) {
  const { t, formatDate } = useLocale();
  useAnnouncement(t('timer.inFuture'));
  const isRunning = draft.endMinuteOfDay === null;
  const pastDate = findLatestPastDate(draft, context);
  const moveAction = {
    label: t('entryEditor.future.moveTo', { date: formatDate(pastDate, 'short') }),
    onPress: () => onChange(changeDraftDate(draft, pastDate)),
  };
  const startAction = {
    label: t('entryEditor.future.startNow'),
    onPress: () => onChange(startDraftNow(draft, context)),
  };
  return (
    <Notice
      kind="warning"
      message={t(isRunning ? 'entryEditor.future.running' : 'entryEditor.future.ended')}
      actions={isRunning ? [startAction, moveAction] : [moveAction]}
    />
  );
}
