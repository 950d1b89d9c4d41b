import type { PostReference } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';

export function useOpenPost(): (post: PostReference) => void {
  const navigation = useNavigation();
  return function openPost({ postType, postId }) {
    if (postType === 'listing') navigation.navigate('ListingDetail', { listingId: postId });
    else navigation.navigate('RequirementDetail', { requirementId: postId });
  };
}
