import { useIsFetching } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { useDebouncedValue } from '@/features/common/use-debounced-value';
import { HistoryExportButton } from '@/features/export/history-export-button';
import { Chip } from '@/ui/chip';
import { ChipBar } from '@/ui/chip-bar';
import { Screen } from '@/ui/screen';
import { SearchField, type SearchFieldProps } from '@/ui/search-field';

import { FilterChips } from './filter-chips';
import { FilterSheet } from './filter-sheet';
import { HistoryList } from './history-list';

type HistorySearchFieldProps = Pick<SearchFieldProps, 'value' | 'onChangeText'> & { appliedSearch: string };

/** Shows progress from the first key until the rows and the total of the search have loaded. */
function HistorySearchField({ appliedSearch, ...props }: HistorySearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const fetchCount = useIsFetching({ queryKey: ['history', { search: appliedSearch }] });
  const isSearching = props.value.trim() !== appliedSearch || fetchCount > 0;
  return <SearchField {...props} label={t('history.search')} isSearching={isSearching} />;
}

type HistoryProps = { variant: 'tab' | 'stack'; title?: string; initialFilter?: TransactionFilter };

function History({ variant, title, initialFilter = {} }: HistoryProps): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const typedSearch = searchText.trim();
  const search = useDebouncedValue(typedSearch, typedSearch === '' ? 0 : undefined);
  const appliedFilter = useMemo(
    () => (search ? { ...filter, search, isBalance: undefined } : filter),
    [filter, search],
  );
  const isNarrowed =
    !appliedFilter.isBalance && Object.values(appliedFilter).some((value) => value !== undefined);
  const openSheet = (): void => setIsSheetOpen(true);

  function clearFilters(): void {
    setFilter({});
    setSearchText('');
  }

  const toolbar = (
    <>
      <HistorySearchField appliedSearch={search} value={searchText} onChangeText={setSearchText} />
      <ChipBar>
        <Chip label={t('history.filters')} icon={SlidersHorizontal} onPress={openSheet} />
        <FilterChips filter={filter} onChange={setFilter} onPress={openSheet} />
      </ChipBar>
    </>
  );
  // `title` describes only the filter that it came with.
  const currentTitle = (filter === initialFilter && title) || t('history.title');
  return (
    <Screen
      variant={variant}
      title={currentTitle}
      headerRight={<HistoryExportButton filter={appliedFilter} />}
      toolbar={toolbar}
      isScrollable={false}
    >
      <HistoryList filter={appliedFilter} isNarrowed={isNarrowed} onClearFilters={clearFilters} />
      {isSheetOpen && (
        <FilterSheet filter={filter} onChange={setFilter} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

export function HistoryScreen(): ReactNode {
  return <History variant="tab" />;
}

/** The route of `getHistoryHref`. */
export function FilteredHistoryScreen(): ReactNode {
  const { filter = '{}', title } = useLocalSearchParams<{ filter?: string; title?: string }>();
  const initialFilter = useMemo(() => JSON.parse(filter) as TransactionFilter, [filter]);
  return <History variant="stack" title={title} initialFilter={initialFilter} />;
}
