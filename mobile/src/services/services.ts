import type { Geocoder } from './geocoder/geocoder';
import type { NativeViews } from './views/nativeViews';

export interface Services {
  geocoder: Geocoder;
  views: NativeViews;
}
