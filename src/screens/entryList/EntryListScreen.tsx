import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EntryRow } from '../../components/entries/EntryRow';
import { ScreenFrame, useScreenScrollProps } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { Stat } from '../../components/ui/Stat';
import { type ListFilters, type SearchDay, searchEntries } from '../../domain/search/entrySearch';
import { useIsAfterFirstRender } from '../../hooks/useIsAfterFirstRender';
import { useLocale } from '../../locales/LocaleProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { FilterBar } from './FilterBar';
import { SearchField } from './SearchField';
import { useSearchIndex } from './useSearchIndex';

const INITIAL_DAY_COUNT = 5;
/** In screen heights. A keystroke renders every mounted row again. */
const WINDOW_SIZE = 5;

function DayEntries({ day, nowMs }: { day: SearchDay; nowMs: number }) {
  const { formatDate } = useLocale();
  return (
    <Section title={formatDate(day.date, 'shortWithYear')}>
      <RowGroup>
        {day.items.map(({ entry, countedMinutes }) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            date={day.date}
            countedMinutes={countedMinutes}
            nowMs={nowMs}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function SearchableList({ route }: Pick<ScreenProps<'EntryList'>, 'route'>) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const scrollProps = useScreenScrollProps();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<ListFilters>(route.params.filters ?? {});
  const { index, nowMs } = useSearchIndex(filters.range);
  const deferredQuery = useDeferredValue(query);
  const result = useMemo(
    () => searchEntries(index, deferredQuery, filters),
    [index, deferredQuery, filters],
  );
  const hasFilters = Object.values(filters).some((value) => value !== undefined);

  const header = (
    <View style={styles.header}>
      <SearchField value={query} onChange={setQuery} />
      <FilterBar
        index={index}
        reportRange={route.params.reportRange}
        filters={filters}
        onChange={setFilters}
      />
      {result.matchCount > 0 && (
        <Card tint={colors.accent} aria-live="polite">
          <Stat
            label={t('entryList.count', { count: result.matchCount })}
            minutes={result.totalMinutes}
            variant="largeTitle"
          />
        </Card>
      )}
    </View>
  );
  const emptyState =
    hasFilters || index.length > 0 ? (
      <EmptyState
        icon="search"
        title={t('entryList.noMatches.title')}
        message={t(hasFilters ? 'entryList.noMatches.filtered' : 'entryList.noMatches.message')}
      >
        {hasFilters && (
          <Button
            isSmall
            variant="secondary"
            label={t('entryList.noMatches.action')}
            onPress={() => setFilters({})}
          />
        )}
      </EmptyState>
    ) : (
      <EmptyState icon="list" message={t('entryList.empty')} />
    );

  return (
    <FlatList
      {...scrollProps}
      data={result.days}
      keyExtractor={(day) => day.date}
      initialNumToRender={INITIAL_DAY_COUNT}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) => <DayEntries day={item} nowMs={nowMs} />}
    />
  );
}

export function EntryListScreen({ route }: ScreenProps<'EntryList'>) {
  const { t } = useLocale();
  // The list indexes the whole history, which must not delay the screen's transition.
  const showsList = useIsAfterFirstRender();
  return (
    <ScreenFrame header={<BackHeader title={t('entryList.title')} />}>
      {showsList && <SearchableList route={route} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
