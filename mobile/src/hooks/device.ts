import { selectIsOffline } from '../store/slices/device';
import { useAppSelector } from './store';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
