import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { SheetFrame, useSheetScrollProps } from '../../components/layout/Sheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Row';
import { RowList } from '../../components/ui/RowList';
import { TextField } from '../../components/ui/TextField';
import { foldText } from '../../domain/search/foldText';
import { useLocale } from '../../locales/LocaleProvider';
import type { AreaLevel } from './useAreaSelection';

const MIN_SEARCHABLE_AREA_COUNT = 20;

interface AreaPickerProps {
  level: AreaLevel;
  /** `code` is empty for "None". */
  onSelect: (code: string) => void;
  onClose: () => void;
}

/** Replaces the sheet's content. Close and Android's Back return to the form. */
export function AreaPicker({ level, onSelect, onClose }: AreaPickerProps) {
  const { t } = useLocale();
  const scrollProps = useSheetScrollProps();
  const [query, setQuery] = useState('');
  usePreventRemove(true, onClose);

  const noArea = { code: '', name: t('holidays.public.noArea'), searchNames: [] };
  const searchText = foldText(query.trim());
  const areas = (level.index > 0 ? [noArea, ...level.areas] : level.areas).filter(
    ({ code, name, searchNames }) =>
      [name, ...searchNames].some((text) => foldText(text).includes(searchText)) ||
      foldText(code) === searchText,
  );

  return (
    <SheetFrame title={level.title}>
      <RowList
        scrollProps={scrollProps}
        header={
          <>
            {level.areas.length >= MIN_SEARCHABLE_AREA_COUNT && (
              <TextField
                accessibilityLabel={t('holidays.public.search')}
                placeholder={t('holidays.public.search')}
                autoCorrect={false}
                returnKeyType="search"
                value={query}
                onChangeText={setQuery}
              />
            )}
            {areas.length === 0 && (
              <EmptyState icon="search" message={t('holidays.public.noMatch')} />
            )}
          </>
        }
        items={areas}
        getKey={({ code }) => `area-${code}`}
        renderRow={({ code, name }) => {
          const isSelected = code === (level.selectedArea ?? noArea).code;
          return (
            <Row
              role="radio"
              aria-checked={isSelected}
              title={name}
              trailingIcon={isSelected ? 'checkCircle' : null}
              onPress={() => {
                onSelect(code);
                onClose();
              }}
            />
          );
        }}
      />
    </SheetFrame>
  );
}
