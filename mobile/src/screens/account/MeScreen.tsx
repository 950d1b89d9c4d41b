import { MAX_ACTIVE_LISTINGS, MAX_ACTIVE_REQUIREMENTS } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '../../components/LightStatusBar';
import { LifestyleTagList } from '../../components/people/LifestyleTagList';
import { UserAvatar } from '../../components/people/UserAvatar';
import { Card, Gradient, MenuRow, Screen, Text } from '../../components/ui';
import { useActiveListingCount } from '../../hooks/listings';
import { useActiveRequirementCount } from '../../hooks/requirements';
import { useSavedListingCount } from '../../hooks/savedListings';
import { useOwnProfile } from '../../hooks/session';
import { joinDetails } from '../../text/formats';
import { OCCUPATION_LABELS } from '../../text/labels';
import { SignOutRow } from './SignOutRow';

/** Below the status bar. */
const GRADIENT_HEIGHT = 140;
/** The radius of `rounded-b-sheet`. */
const CORNER_RADIUS = 28;

function formatUsage(count: number | undefined, limit: number): string | undefined {
  return count === undefined ? undefined : `${count} of ${limit}`;
}

/** Covers the fixed gradient as the content scrolls. The bottom half of a ring rounds its corners. */
function GradientMask(): ReactElement {
  return (
    <View
      className="absolute inset-x-0 bottom-0 overflow-hidden"
      style={{ top: GRADIENT_HEIGHT - CORNER_RADIUS }}
    >
      <View
        className="border-background"
        style={{
          height: 4 * CORNER_RADIUS,
          margin: -CORNER_RADIUS,
          marginTop: -2 * CORNER_RADIUS,
          borderWidth: CORNER_RADIUS,
          borderRadius: 2 * CORNER_RADIUS,
        }}
      />
      <View className="flex-1 bg-background" />
    </View>
  );
}

function ActivityCard(): ReactElement {
  const navigation = useNavigation();
  const { isModerator } = useOwnProfile();
  const listingUsage = formatUsage(useActiveListingCount(), MAX_ACTIVE_LISTINGS);
  const requirementUsage = formatUsage(useActiveRequirementCount(), MAX_ACTIVE_REQUIREMENTS);
  const savedCount = useSavedListingCount();

  return (
    <Card padding="rows">
      <MenuRow
        icon="home-outline"
        label="My Listings"
        value={listingUsage}
        onPress={() => navigation.navigate('MyListings')}
      />
      <MenuRow
        icon="megaphone-outline"
        label="My Requirements"
        value={requirementUsage}
        onPress={() => navigation.navigate('MyRequirements')}
      />
      <MenuRow
        icon="heart-outline"
        label="Saved"
        value={savedCount > 0 ? String(savedCount) : undefined}
        onPress={() => navigation.navigate('Saved')}
      />
      {isModerator && (
        <MenuRow
          icon="shield-checkmark-outline"
          label="Moderation"
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </Card>
  );
}

export function MeScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const profile = useOwnProfile();

  const backdrop = (
    <View className="absolute inset-x-0 top-0" style={{ height: insets.top + GRADIENT_HEIGHT }}>
      <Gradient className="flex-1 rounded-b-sheet" />
    </View>
  );

  return (
    <Screen header={backdrop} isScrollable className="gap-3">
      <LightStatusBar />
      <GradientMask />
      <Text
        role="heading"
        variant="display"
        color="on-gradient"
        maxFontSizeMultiplier={1.5}
        className="pb-1 pt-2"
      >
        Me
      </Text>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3.5">
          <UserAvatar profile={profile} size={64} />
          <View className="flex-1">
            <Text variant="title">{profile.name}</Text>
            <Text variant="caption" color="muted">
              {joinDetails([
                profile.occupation && OCCUPATION_LABELS[profile.occupation].label,
                profile.city,
              ])}
            </Text>
          </View>
        </View>
        <LifestyleTagList tags={profile.lifestyleTags} />
      </Card>
      <ActivityCard />
      <Card padding="rows">
        <MenuRow
          icon="create-outline"
          label="Edit Profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
        <MenuRow
          icon="notifications-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <MenuRow
          icon="hand-left-outline"
          label="Blocked users"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <MenuRow
          icon="lock-closed-outline"
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>
      <Card padding="rows">
        <SignOutRow />
        <MenuRow
          icon="trash-outline"
          tone="danger"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
}
