import { MAX_ACTIVE_REQUIREMENTS } from '@barsati/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { RequirementCardSkeleton } from '../../../components/people/RequirementCardSkeleton';
import { LoadingState } from '../../../components/states/LoadingState';
import { StaleContentBanner } from '../../../components/states/StaleContentBanner';
import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  Text,
  useListPadding,
} from '../../../components/ui';
import { useToday } from '../../../hooks/clock';
import { usePullToRefresh } from '../../../hooks/paging';
import { useActiveRequirementCount, useGetOwnRequirementsQuery } from '../../../hooks/requirements';
import type { ScreenProps } from '../../../navigation/routes';
import { OwnRequirementCard } from './OwnRequirementCard';

export function MyRequirementsScreen({ navigation }: ScreenProps<'MyRequirements'>): ReactElement {
  const listPadding = useListPadding();
  const query = useGetOwnRequirementsQuery();
  const activeCount = useActiveRequirementCount();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const today = useToday();
  const hasRequirements = query.data !== undefined && query.data.length > 0;
  const openForm = (): void => navigation.push('PostRequirement');

  function renderEmptyList(): ReactElement {
    // After the first publish, the cache holds an empty list until its refetch succeeds.
    if (query.isFetching || !query.isSuccess) {
      return (
        <LoadingState query={query}>
          <RequirementCardSkeleton />
          <RequirementCardSkeleton />
        </LoadingState>
      );
    }
    return (
      <EmptyState
        illustration="people"
        title="Let a home find you"
        message="Post your budget and localities, so that owners and flatmates can message you."
      >
        <Button label="Post your requirement" onPress={openForm} />
      </EmptyState>
    );
  }

  const header = (
    <ScreenHeader
      title="My Requirements"
      right={<IconButton icon="add" label="Post a requirement" onPress={openForm} />}
    >
      {hasRequirements && (
        <Text variant="caption" color="muted">
          {activeCount} of {MAX_ACTIVE_REQUIREMENTS} active
        </Text>
      )}
    </ScreenHeader>
  );

  if (!hasRequirements) {
    return (
      <Screen header={header} isScrollable>
        {renderEmptyList()}
      </Screen>
    );
  }
  return (
    <Screen header={header} className="pt-2">
      <StaleContentBanner
        query={query}
        offlineMessage="Connect to make changes."
        className="mx-4 mb-2"
      />
      <FlashList
        data={query.data}
        keyExtractor={(requirement) => requirement.id}
        renderItem={({ item }) => <OwnRequirementCard requirement={item} today={today} />}
        contentContainerStyle={listPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        {...pullToRefresh}
      />
    </Screen>
  );
}
