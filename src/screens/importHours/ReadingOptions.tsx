import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { assignColumnRole, COLUMN_ROLES } from '../../domain/imports/csv/columns';
import { DATE_ORDERS } from '../../domain/imports/csv/dateCells';
import type { CsvLayout } from '../../domain/imports/csv/layout';
import type { EntryCsv } from '../../domain/imports/parseEntryCsv';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { ChoiceRow } from './ChoiceRow';
import { getColumnName } from './ColumnAssignment';
import type { ImportFile } from './useImportFile';

/** Returns the indexes of the columns that have no role, or give the class. */
function listClassCandidates({ columnNames, columns }: CsvLayout): number[] {
  const { className: _className, ...otherColumns } = columns;
  const usedIndexes = Object.values(otherColumns);
  return columnNames.map((_name, index) => index).filter((index) => !usedIndexes.includes(index));
}

interface ReadingOptionsProps {
  file: ImportFile;
  csv: EntryCsv;
  onEditColumns: () => void;
}

/** The settings that change how the file is parsed. Each appears only if it has an effect. */
export function ReadingOptions({
  file,
  csv: { layout, rows },
  onEditColumns,
}: ReadingOptionsProps) {
  const { t, formatDate } = useLocale();
  const { getHueColor } = useTheme();
  const { columns, ambiguousDate } = layout;
  const { dateOrder } = file.options;
  const classCandidates = listClassCandidates(layout);
  const roleNames = COLUMN_ROLES.filter((role) => columns[role] !== undefined).map((role) =>
    t(`imports.columns.roles.${role}`),
  );

  function selectClassColumn(index: number | undefined): void {
    const changedIndex = index ?? columns.className;
    if (changedIndex === undefined) return;
    file.changeOptions({
      columns: assignColumnRole(columns, changedIndex, index === undefined ? null : 'className'),
    });
  }

  return (
    <RowGroup>
      {rows.some((row) => row.breakMinutes > 0) && (
        <SwitchRow
          isEmphasized
          icon="clock"
          iconColor={getHueColor('brown')}
          title={t('imports.breaks.title')}
          subtitle={t('imports.breaks.hint')}
          value={file.options.deductsBreaks ?? false}
          onChange={(deductsBreaks) => file.changeOptions({ deductsBreaks })}
        />
      )}
      {classCandidates.length > 0 && (
        <ChoiceRow
          icon="tag"
          iconColor={getHueColor('blue')}
          title={t('imports.classColumn.title')}
          subtitle={
            columns.className === undefined
              ? t('imports.classColumn.none')
              : t('imports.classColumn.from', { name: getColumnName(layout, columns.className, t) })
          }
          choices={[
            { value: undefined, label: t('imports.classColumn.none') },
            ...classCandidates.map((index) => ({
              value: index,
              label: getColumnName(layout, index, t),
            })),
          ]}
          selected={columns.className}
          onSelect={selectClassColumn}
        />
      )}
      {ambiguousDate && dateOrder && (
        <ChoiceRow
          icon="calendar"
          iconColor={getHueColor('blue')}
          title={t('imports.dateOrder.row')}
          subtitle={t('imports.dateOrder.reading', {
            cell: ambiguousDate.cell,
            date: formatDate(ambiguousDate[dateOrder], 'medium'),
          })}
          choices={DATE_ORDERS.map((order) => ({
            value: order,
            label: formatDate(ambiguousDate[order], 'medium'),
          }))}
          selected={dateOrder}
          onSelect={(order) => file.changeOptions({ dateOrder: order })}
        />
      )}
      <Row
        isEmphasized
        icon="grid"
        title={t('imports.columns.title')}
        subtitle={roleNames.join(', ')}
        onPress={onEditColumns}
      />
    </RowGroup>
  );
}
