import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStoreState';
import { useLocale } from '../../locales/LocaleProvider';
import { deleteTimetable, removeSlots } from '../../store/actions/timetableActions';
import type { EditedTimetable } from './useEditedTimetable';

export function TimetableActions({ edited }: { edited: EditedTimetable }) {
  const navigation = useNavigation();
  const { t, formatDate } = useLocale();
  const { laterTimetable } = edited;
  const { fromDate } = edited.dates;
  return (
    <RowGroup>
      <Row
        icon="calendar"
        title={t('timetable.new.action')}
        onPress={() => navigation.navigate('NewTimetable', {})}
      />
      {laterTimetable && (
        <Row
          icon="flag"
          title={t('timetable.new.moveTitle')}
          value={formatDate(laterTimetable.validFromDate, 'medium')}
          onPress={() => navigation.navigate('NewTimetable', { timetableId: laterTimetable.id })}
        />
      )}
      <Row
        icon="download"
        title={t('timetable.copyWeek')}
        onPress={() => navigation.navigate('TimetableFromWeek', { fromDate })}
      />
    </RowGroup>
  );
}

export function RemoveTimetableButton({ edited }: { edited: EditedTimetable }) {
  const store = useAppStore();
  const { dialogs } = useServices();
  const { t, formatDate } = useLocale();
  const { laterTimetable, slots } = edited;
  const { fromDate } = edited.dates;

  async function removeTimetable(): Promise<void> {
    const date = formatDate(fromDate, 'full');
    const isConfirmed = await dialogs.requestConfirmation({
      title: t(laterTimetable ? 'timetable.deleteTitle' : 'timetable.clearTitle'),
      message: t(laterTimetable ? 'timetable.deleteMessage' : 'timetable.endsOn', { date }),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (laterTimetable) await deleteTimetable(store, laterTimetable);
    else await removeSlots(store, slots, fromDate);
  }

  return (
    <Button
      isSmall
      variant="destructive"
      label={t(laterTimetable ? 'timetable.delete' : 'timetable.clear')}
      onPress={removeTimetable}
    />
  );
}
