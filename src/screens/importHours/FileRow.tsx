import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLocale } from '../../locales/LocaleProvider';
import type { ImportFile } from './useImportFile';

export function FileRow({ file: { fileName, content, pickFile } }: { file: ImportFile }) {
  const { t } = useLocale();
  const chooseLabel = t('imports.chooseAnotherFile');
  const formatName =
    content.status === 'parsed' ? t(`imports.formats.${content.layout.format}`) : null;
  return (
    <RowGroup>
      <Row
        isEmphasized
        icon="document"
        title={fileName}
        subtitle={formatName ?? chooseLabel}
        accessibilityLabel={[fileName, formatName, chooseLabel].filter(Boolean).join(', ')}
        onPress={pickFile}
      />
    </RowGroup>
  );
}
