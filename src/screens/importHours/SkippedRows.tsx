import { SheetFrame, useSheetScrollProps } from '../../components/layout/Sheet';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { RowList } from '../../components/ui/RowList';
import type { SkipReason } from '../../domain/imports/csv/rowTimes';
import { useLocale } from '../../locales/LocaleProvider';

export interface OmittedRow {
  lineNumber: number;
  reason: SkipReason | 'onRecordedDate';
}

export function SkippedRows({ rows, onDone }: { rows: readonly OmittedRow[]; onDone: () => void }) {
  const { t } = useLocale();
  const scrollProps = useSheetScrollProps();
  return (
    <SheetFrame
      title={t('imports.skipped.title')}
      action={{ label: t('imports.done'), onPress: onDone }}
    >
      <RowList
        scrollProps={scrollProps}
        header={<Notice kind="info" message={t('imports.skipped.hint')} />}
        items={rows.map((row, index) => ({ ...row, key: String(index) }))}
        getKey={({ key }) => key}
        renderRow={({ lineNumber, reason }) => (
          <Row
            isEmphasized
            title={t('imports.skipped.line', { number: lineNumber })}
            subtitle={t(`imports.skipped.reasons.${reason}`)}
          />
        )}
      />
    </SheetFrame>
  );
}
