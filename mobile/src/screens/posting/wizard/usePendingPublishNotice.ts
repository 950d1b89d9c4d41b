import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToast } from '../../../components/ui';

/** A publish continues after its screen closes, so a toast says where its result appears. */
export function usePendingPublishNotice(isPending: boolean): void {
  const navigation = useNavigation();
  const showToast = useToast();
  useEffect(() => {
    if (!isPending) return;
    return navigation.addListener('beforeRemove', () =>
      showToast({ tone: 'neutral', message: 'Still publishing. Check it in My Listings.' }),
    );
  }, [navigation, showToast, isPending]);
}
