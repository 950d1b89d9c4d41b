import type { RootStackParamList } from './routes';

// Types the result of useNavigation().
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
