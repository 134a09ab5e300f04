import { useState } from 'react';
import { RangePicker } from '../../components/dates/RangePicker';
import { useRangeSelection } from '../../components/dates/useRangeSelection';
import { Sheet } from '../../components/layout/Sheet';
import { useReport } from '../../components/reports/useReport';
import { LockedFeatureCard } from '../../components/subscription/LockedFeatureCard';
import { useIsEntitled } from '../../components/subscription/useIsEntitled';
import { RowGroup } from '../../components/ui/RowGroup';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { DEFAULT_PDF_OPTIONS } from '../../pdf/pdfContent';
import { AuthorFields } from './AuthorFields';
import { EXPORT_FORMATS, type ExportFormat } from './createExportFile';
import { ExportAction } from './ExportAction';
import { ExportContents } from './ExportContents';
import { PdfOptionsFields } from './PdfOptionsFields';

export function ExportSheet({ route }: ScreenProps<'Export'>) {
  const { t } = useLocale();
  const isEntitled = useIsEntitled();
  const selection = useRangeSelection(route.params.range);
  const report = useReport(selection.range);
  const [format, setFormat] = useState<ExportFormat>(isEntitled ? 'pdf' : 'csv');
  // Not stored: each export starts without notes and absence types.
  const [options, setOptions] = useState(DEFAULT_PDF_OPTIONS);
  const [includesClassColumn, setIncludesClassColumn] = useState(false);
  const { range } = report;
  const isLocked = format === 'pdf' && !isEntitled;
  const exportAction = (
    <ExportAction
      key={format}
      format={format}
      range={range}
      options={options}
      includesClassColumn={includesClassColumn}
      isDisabled={selection.rangeError !== null}
    />
  );

  return (
    <Sheet title={t('exports.title')} footer={!isLocked && exportAction}>
      <SegmentedControl
        accessibilityLabel={t('exports.format')}
        options={EXPORT_FORMATS.map((value) => ({ value, label: t(`exports.formats.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      {isLocked ? (
        <LockedFeatureCard
          title={t('exports.locked.title')}
          message={t('exports.locked.message')}
        />
      ) : (
        <>
          <RangePicker selection={selection} />
          <ExportContents format={format} report={report} />
          {format === 'csv' && (
            <RowGroup>
              <SwitchRow
                title={t('entryList.csvClassColumn')}
                subtitle={t('entryList.csvClassColumnHint')}
                value={includesClassColumn}
                onChange={setIncludesClassColumn}
              />
            </RowGroup>
          )}
          {format === 'pdf' && (
            <>
              <AuthorFields />
              <PdfOptionsFields options={options} onChange={setOptions} />
            </>
          )}
        </>
      )}
    </Sheet>
  );
}
