import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabParamList = {
  Listings: undefined;
  Flatmates: undefined;
  Map: undefined;
  Chats: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  CodeEntry: { contact: string };
  Privacy: undefined;
  ProfileLoading: undefined;
  ProfileSetup: undefined;
  Suspended: undefined;
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;

  ListingDetail: { listingId: string };
  PhotoViewer: { photoKeys: string[]; initialIndex: number };
  Saved: undefined;

  PostListing: undefined;
  EditListing: { listingId: string };
  MyListings: undefined;

  RequirementDetail: { requirementId: string };
  PostRequirement: undefined;
  EditRequirement: { requirementId: string };
  MyRequirements: undefined;
  NearbySeekers: { listingId: string };

  ChatThread: { conversationId: string };
  PublicProfile: { userId: string };

  EditProfile: undefined;
  NotificationSettings: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  Moderation: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
