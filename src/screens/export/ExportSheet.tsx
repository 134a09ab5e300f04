import { useState } from 'react';
import { RangePicker } from '../../components/dates/RangePicker';
import { useLocalRangeSelection } from '../../components/dates/useRangeSelection';
import { Sheet } from '../../components/layout/Sheet';
import { useReport } from '../../components/reports/useReport';
import { LockedFeatureCard } from '../../components/subscription/LockedFeatureCard';
import { useIsEntitled } from '../../components/subscription/useIsEntitled';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { toLocalTime } from '../../domain/time/localTime';
import { useNow } from '../../hooks/useClock';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStoreState';
import type { Locale } from '../../locales/locale';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { changePdfOptions, DEFAULT_PDF_OPTIONS, type PdfOptions } from '../../pdf/pdfContent';
import { countEntryPages } from '../../pdf/sections/entryTable';
import type { ConfirmationRequest } from '../../services/dialogs';
import { AuthorFields } from './AuthorFields';
import {
  createCsvFile,
  createPdfDocument,
  EXPORT_FORMATS,
  type ExportFormat,
} from './createExportFile';
import { ExportAction } from './ExportAction';
import { ExportContents } from './ExportContents';
import { PdfPrivacySwitches } from './PdfPrivacySwitches';
import { PdfSectionChips } from './PdfSectionChips';

/** Printing takes memory in proportion to the pages: ten years of entries took 1.9 GB. */
const MAX_UNCONFIRMED_PAGE_COUNT = 100;

function createLongListWarning(count: number, { t }: Locale): ConfirmationRequest | undefined {
  if (count <= MAX_UNCONFIRMED_PAGE_COUNT) return undefined;
  return {
    title: t('exports.longList.title', { count }),
    message: t('exports.longList.message', { count }),
    confirmLabel: t('exports.longList.confirm'),
    cancelLabel: t('common.cancel'),
    isDestructive: false,
  };
}

export function ExportSheet({ route }: ScreenProps<'Export'>) {
  const store = useAppStore();
  const { files } = useServices();
  const locale = useLocale();
  const { t } = locale;
  const now = useNow();
  const isEntitled = useIsEntitled();
  const selection = useLocalRangeSelection(route.params.range);
  const report = useReport(selection.range);
  const [format, setFormat] = useState<ExportFormat>(isEntitled ? 'pdf' : 'csv');
  // Not stored: each export starts without notes and absence types.
  const [options, setOptions] = useState(DEFAULT_PDF_OPTIONS);
  const [includesClassColumn, setIncludesClassColumn] = useState(false);
  const { range } = report;
  const isPdf = format === 'pdf';
  const isLocked = isPdf && !isEntitled;
  const isPdfUnavailable = isPdf && range.fromDate > toLocalTime(now).date;
  const longListWarning = isPdf
    ? createLongListWarning(countEntryPages(report.entries, options), locale)
    : undefined;
  const changeOptions = (changes: Partial<PdfOptions>) =>
    setOptions(changePdfOptions(options, changes));

  function shareFile(): Promise<void> {
    const request = { state: store.getState(), range, now, locale };
    return isPdf
      ? files.sharePdf(createPdfDocument(request, options))
      : files.shareTextFile(createCsvFile(request, includesClassColumn));
  }

  const exportAction = (
    <ExportAction
      key={format}
      format={format}
      onExport={shareFile}
      confirmation={longListWarning}
      isDisabled={selection.rangeError !== null || isPdfUnavailable}
    />
  );
  const pdfFields = (
    <>
      <AuthorFields />
      <PdfSectionChips report={report} options={options} onChange={changeOptions} />
      {longListWarning && <Notice kind="warning" message={longListWarning.message} />}
      <PdfPrivacySwitches options={options} onChange={changeOptions} />
    </>
  );
  const csvFields = (
    <RowGroup>
      <SwitchRow
        title={t('entryList.csvClassColumn')}
        subtitle={t('entryList.csvClassColumnHint')}
        value={includesClassColumn}
        onChange={setIncludesClassColumn}
      />
    </RowGroup>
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
          {isPdfUnavailable ? (
            <Notice kind="info" message={t('exports.contents.notBegun')} />
          ) : (
            <>
              <ExportContents format={format} report={report} />
              {isPdf ? pdfFields : csvFields}
            </>
          )}
        </>
      )}
    </Sheet>
  );
}
