import { TextInput } from 'react-native';

import type { NativeViews } from '../../../mobile/src/services/views/nativeViews';
import './previewViews.css';
import { PreviewDatePicker } from './PreviewDatePicker';
import { PreviewMapView } from './PreviewMapView';

export const previewViews: NativeViews = {
  MapView: PreviewMapView,
  DatePicker: PreviewDatePicker,
  SheetTextInput: TextInput,
};
