import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes every screen above Home and selects the Listings tab. */
export function useOpenListingsTab(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Home', { screen: 'Listings' }, { pop: true });
}
