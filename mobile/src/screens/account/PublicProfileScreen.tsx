import type { ReactElement } from 'react';

import { LoadingState } from '../../components/states/LoadingState';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Button, Card, EmptyState, Screen, ScreenHeader, Skeleton } from '../../components/ui';
import { DELETED_USER_NAME, useGetProfileQuery, usePublicProfile } from '../../hooks/profiles';
import { useOwnProfile } from '../../hooks/session';
import type { ScreenProps } from '../../navigation/routes';
import { ProfileSafetyActions } from './ProfileSafetyActions';
import { PublicProfileDetails } from './PublicProfileDetails';

export function PublicProfileScreen({
  navigation,
  route,
}: ScreenProps<'PublicProfile'>): ReactElement {
  const { userId } = route.params;
  const query = useGetProfileQuery(userId);
  const { profile, isDeleted } = usePublicProfile(userId);
  const isOwnProfile = useOwnProfile().id === userId;

  function renderContent(): ReactElement {
    if (isDeleted) {
      return (
        <EmptyState
          illustration="people"
          title={DELETED_USER_NAME}
          message="This person has left Barsati, and their posts are gone."
        >
          <Button label="Back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    if (profile === undefined) {
      return (
        <LoadingState query={query}>
          <Card className="items-center gap-3">
            <Skeleton className="mt-2 h-24 w-24 rounded-full" />
            <Skeleton className="h-6 w-40 rounded-full" />
            <Skeleton className="h-4 w-52 rounded-full" />
            <Skeleton className="my-2 h-6 w-60 rounded-full" />
          </Card>
        </LoadingState>
      );
    }
    return (
      <>
        <OfflineBanner message="This may be out of date." />
        <PublicProfileDetails profile={profile} />
        {isOwnProfile ? (
          <Button
            label="Edit Profile"
            icon="create-outline"
            variant="secondary"
            onPress={() => navigation.navigate('EditProfile')}
          />
        ) : (
          <ProfileSafetyActions userId={userId} />
        )}
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Profile" />} isScrollable className="gap-3">
      {renderContent()}
    </Screen>
  );
}
