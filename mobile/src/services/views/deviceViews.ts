import { DeviceDatePicker } from './DeviceDatePicker';
import { DeviceMapView } from './DeviceMapView';
import { DeviceSheetTextInput } from './DeviceSheetTextInput';
import type { NativeViews } from './nativeViews';

export const deviceViews: NativeViews = {
  MapView: DeviceMapView,
  DatePicker: DeviceDatePicker,
  SheetTextInput: DeviceSheetTextInput,
};
