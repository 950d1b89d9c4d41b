import type { Report } from '@barsati/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { LoadingState } from '../../components/states/LoadingState';
import { PagingFooter } from '../../components/states/PagingFooter';
import { StaleContentBanner } from '../../components/states/StaleContentBanner';
import {
  Button,
  EmptyState,
  Screen,
  ScreenHeader,
  SingleChoiceChips,
  useListPadding,
  type ChoiceOption,
} from '../../components/ui';
import { FIRST_PAGE_ONLY, getPaging, usePullToRefresh } from '../../hooks/paging';
import { useGetOpenReportsInfiniteQuery, useReportResolution } from '../../hooks/reports';
import { ReportCard } from './ReportCard';
import { ReportCardSkeleton } from './ReportCardSkeleton';
import { SanctionSheet } from './SanctionSheet';

const SOURCE_OPTIONS: ChoiceOption<Report['source']>[] = [
  { value: 'user', label: 'User reports' },
  { value: 'automatic', label: 'Automatic flags' },
];

export function ModerationScreen(): ReactElement {
  const listPadding = useListPadding();
  const [source, setSource] = useState<Report['source']>('user');
  const query = useGetOpenReportsInfiniteQuery(source);
  const reports = query.currentData?.pages.flatMap((page) => page.items);
  const paging = getPaging(query);
  const pullToRefresh = usePullToRefresh(() => query.refetch(FIRST_PAGE_ONLY));
  const resolution = useReportResolution();

  const emptyList =
    reports === undefined ? (
      <LoadingState query={query}>
        <ReportCardSkeleton />
        <ReportCardSkeleton />
      </LoadingState>
    ) : (
      <EmptyState
        illustration="safety"
        title="All clear"
        message="Nothing here is waiting for review."
      >
        <Button
          label="Check again"
          icon="refresh"
          variant="secondary"
          isBusy={query.isFetching}
          onPress={() => query.refetch()}
        />
      </EmptyState>
    );

  return (
    <Screen header={<ScreenHeader title="Moderation" />}>
      <View className="gap-3 px-4 pb-2 pt-1">
        <SingleChoiceChips
          label="Queue"
          isLabelHidden
          options={SOURCE_OPTIONS}
          value={source}
          onChange={setSource}
        />
        {reports !== undefined && (
          <StaleContentBanner query={query} offlineMessage="Connect to act on reports." />
        )}
      </View>
      <FlashList
        key={source}
        data={reports}
        keyExtractor={(report) => report.id}
        renderItem={({ item }) => (
          <ReportCard
            report={item}
            isDismissing={
              resolution.resolvingReportId === item.id && resolution.pendingSanction === null
            }
            onAction={resolution.requestAction}
          />
        )}
        ListEmptyComponent={emptyList}
        ListFooterComponent={<PagingFooter paging={paging} label="Show newer reports" />}
        contentContainerStyle={listPadding}
        onEndReached={paging.handleEndReached}
        {...pullToRefresh}
      />
      <SanctionSheet resolution={resolution} />
    </Screen>
  );
}
