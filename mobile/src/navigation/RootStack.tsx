import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BlockedUsersScreen } from '../screens/account/BlockedUsersScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { NotificationSettingsScreen } from '../screens/account/NotificationSettingsScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { ProfileSetupScreen } from '../screens/account/ProfileSetupScreen';
import { PublicProfileScreen } from '../screens/account/PublicProfileScreen';
import { SuspendedScreen } from '../screens/account/SuspendedScreen';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { ProfileLoadingScreen } from '../screens/auth/ProfileLoadingScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ChatThreadScreen } from '../screens/chat/thread/ChatThreadScreen';
import { NearbySeekersScreen } from '../screens/flatmates/NearbySeekersScreen';
import { RequirementDetailScreen } from '../screens/flatmates/RequirementDetailScreen';
import { ListingDetailScreen } from '../screens/listings/detail/ListingDetailScreen';
import { PhotoViewerScreen } from '../screens/listings/detail/PhotoViewerScreen';
import { SavedScreen } from '../screens/listings/saved/SavedScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { MyListingsScreen } from '../screens/posting/myListings/MyListingsScreen';
import { EditRequirementScreen } from '../screens/posting/requirements/EditRequirementScreen';
import { MyRequirementsScreen } from '../screens/posting/requirements/MyRequirementsScreen';
import { PostRequirementScreen } from '../screens/posting/requirements/PostRequirementScreen';
import { EditListingScreen } from '../screens/posting/wizard/EditListingScreen';
import { PostListingScreen } from '../screens/posting/wizard/PostListingScreen';
import type { SessionStage } from '../store/slices/session';
import { HomeTabs } from './HomeTabs';
import { renderScreenLayout } from './renderScreenLayout';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 starts the back swipe anywhere by default, where it competes with maps and carousels.
  fullScreenGestureEnabled: false,
};

interface RootStackProps {
  stage: Exclude<SessionStage, 'starting'>;
  isModerator: boolean;
}

export function RootStack({ stage, isModerator }: RootStackProps): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      {stage === 'signed_out' && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </>
      )}
      {stage === 'loading_profile' && (
        <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />
      )}
      {stage === 'profile_setup' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {stage === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
      {stage === 'ready' && (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="Saved" component={SavedScreen} />
          <Stack.Screen name="PostListing" component={PostListingScreen} />
          {/* Without `getId`, `navigate` would give an open form the id of another post. */}
          <Stack.Screen
            name="EditListing"
            component={EditListingScreen}
            getId={({ params }) => params.listingId}
          />
          <Stack.Screen name="MyListings" component={MyListingsScreen} />
          <Stack.Screen name="RequirementDetail" component={RequirementDetailScreen} />
          <Stack.Screen name="PostRequirement" component={PostRequirementScreen} />
          <Stack.Screen
            name="EditRequirement"
            component={EditRequirementScreen}
            getId={({ params }) => params.requirementId}
          />
          <Stack.Screen name="MyRequirements" component={MyRequirementsScreen} />
          <Stack.Screen name="NearbySeekers" component={NearbySeekersScreen} />
          <Stack.Screen name="ChatThread" component={ChatThreadScreen} />
          <Stack.Screen name="PublicProfile" component={PublicProfileScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          {isModerator && <Stack.Screen name="Moderation" component={ModerationScreen} />}
        </>
      )}
      {/* The key closes these screens when the stage changes. */}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        {(stage === 'ready' || stage === 'suspended') && (
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}
