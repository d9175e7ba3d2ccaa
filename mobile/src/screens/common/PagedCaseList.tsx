import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RefreshErrorNotice } from './RequestErrorNotice';
import { useRefreshControl } from './useRefreshControl';
import type { CaseSummary } from '../../domain/models';
import type { CaseListQuery } from '../../hooks/useCaseList';
import { useNextPageRequest } from '../../hooks/useNextPageRequest';
import { space } from '../../theme';

/**
 * FlashList holds its first visible item in position when rows are inserted. At the top of the
 * list that item is this spacer, so a new case appears below it and not above the viewport.
 */
const topSpacer = 'topSpacer';

type ListItem = CaseSummary | typeof topSpacer;

const getItemKey = (item: ListItem) => (item === topSpacer ? topSpacer : item.id);
const getItemType = (item: ListItem) => (item === topSpacer ? topSpacer : 'case');

interface PagedCaseListProps {
  query: CaseListQuery;
  cases: CaseSummary[] | undefined;
  renderCase: (summary: CaseSummary) => ReactElement;
  emptyState: ReactElement;
  footer: ReactElement;
  /** Space after the last row, for a control that floats above the list. */
  bottomPadding?: number;
  onRefresh: () => Promise<unknown>;
}

export function PagedCaseList({
  query,
  cases,
  renderCase,
  emptyState,
  footer,
  bottomPadding = space.md,
  onRefresh,
}: PagedCaseListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const requestNextPage = useNextPageRequest(query, query.data?.length ?? 0);
  const items = useMemo<ListItem[]>(() => (cases?.length ? [topSpacer, ...cases] : []), [cases]);
  const isLoadingFirstPage = cases === undefined && query.isFetching;
  useScrollToTop(listRef);

  return (
    <>
      {query.isRefetchError && (
        <View style={styles.notice}>
          <RefreshErrorNotice query={query} />
        </View>
      )}
      <FlashList
        ref={listRef}
        role="group"
        aria-label={t('caseList.openCases')}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={({ item }) =>
          item === topSpacer ? (
            <View style={styles.topSpacer} />
          ) : (
            <View style={styles.row}>{renderCase(item)}</View>
          )
        }
        ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
        ListFooterComponent={items.length > 0 ? footer : null}
        onEndReached={requestNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        scrollEnabled={!isLoadingFirstPage}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom: bottomPadding }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  topSpacer: { height: space.xs },
  emptyState: { flexGrow: 1, paddingTop: space.sm },
  row: { paddingBottom: space.md },
});
