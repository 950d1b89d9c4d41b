import type { PostReference } from '@barsati/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import type { RootStackParamList } from '../navigation/routes';

type OpenScreen = <Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
) => void;

/** Goes back if the previous route is the target, since a post and its chat link to each other. */
export function useOpenScreen(): OpenScreen {
  const navigation = useNavigation();
  return function openScreen(name, params) {
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (previousRoute?.name === name && shallowEqual(previousRoute.params, params))
      navigation.goBack();
    else navigation.dispatch(CommonActions.navigate(name, params));
  };
}

export function useOpenPost(): (post: PostReference) => void {
  const openScreen = useOpenScreen();
  return function openPost({ postType, postId }) {
    if (postType === 'listing') openScreen('ListingDetail', { listingId: postId });
    else openScreen('RequirementDetail', { requirementId: postId });
  };
}
