import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LoadingState } from '../../components/states/LoadingState';
import { Button, EmptyState, Skeleton } from '../../components/ui';
import type { RequirementDetail } from '../../hooks/requirements';

/** The states of Requirement Detail that have no requirement to show. */
export function RequirementFallback({ detail }: { detail: RequirementDetail }): ReactElement {
  const navigation = useNavigation();

  if (detail.requirement === undefined) {
    return (
      <LoadingState query={detail}>
        <View className="flex-row items-center gap-3.5">
          <Skeleton className="h-[72px] w-[72px] rounded-full" />
          <Skeleton className="h-6 w-1/2 rounded-full" />
        </View>
        <Skeleton className="h-36 rounded-card" />
        <Skeleton className="h-52 rounded-card" />
      </LoadingState>
    );
  }
  if (detail.isAuthorBlocked) {
    return (
      <EmptyState
        illustration="safety"
        title="You blocked this person"
        message="Unblock them to see their posts again."
      >
        <Button label="Blocked users" onPress={() => navigation.navigate('BlockedUsers')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="people"
      title="This post is no longer available"
      message="It has been taken down."
    >
      <Button
        label="See other people"
        onPress={() => navigation.navigate('Home', { screen: 'Flatmates' }, { pop: true })}
      />
    </EmptyState>
  );
}
