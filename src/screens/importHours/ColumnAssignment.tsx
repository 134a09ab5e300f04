import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import {
  assignColumnRole,
  COLUMN_ROLES,
  type ColumnRole,
  type Columns,
} from '../../domain/imports/csv/columns';
import type { CsvLayout } from '../../domain/imports/csv/layout';
import type { Translate } from '../../locales/locale';
import { useLocale } from '../../locales/LocaleProvider';
import { type Choice, ChoiceRow } from './ChoiceRow';

export function getColumnName({ columnNames }: CsvLayout, index: number, t: Translate): string {
  return columnNames[index] || t('imports.columns.unnamed', { number: index + 1 });
}

interface ColumnAssignmentProps {
  layout: CsvLayout;
  onChange: (columns: Columns) => void;
}

/** Lists the file's columns, each with its first values and its role. */
export function ColumnAssignment({ layout, onChange }: ColumnAssignmentProps) {
  const { t } = useLocale();
  const getRoleLabel = (role: ColumnRole | null) =>
    t(role ? `imports.columns.roles.${role}` : 'imports.columns.ignored');
  const choices = [...COLUMN_ROLES, null].map((role): Choice<ColumnRole | null> => ({
    value: role,
    label: getRoleLabel(role),
  }));
  return (
    <>
      <Notice kind="info" message={t('imports.columns.required')} />
      <RowGroup>
        {layout.columnNames.map((_name, index) => {
          const role = COLUMN_ROLES.find((item) => layout.columns[item] === index) ?? null;
          const values = layout.sampleRows.map((cells) => cells[index]?.trim()).filter(Boolean);
          return (
            <ChoiceRow
              key={index}
              title={getColumnName(layout, index, t)}
              note={values.join(' · ')}
              value={getRoleLabel(role)}
              accessibilityLabel={[
                getColumnName(layout, index, t),
                getRoleLabel(role),
                ...values,
              ].join(', ')}
              choices={choices}
              selected={role}
              onSelect={(selected) => onChange(assignColumnRole(layout.columns, index, selected))}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
