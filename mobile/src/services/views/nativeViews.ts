import type { ComponentType, ReactNode, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** A viewport: its centre, and its full height and width in degrees. */
export interface MapRegion {
  lat: number;
  lng: number;
  latSpan: number;
  lngSpan: number;
}

export interface MapMarker {
  id: string;
  lat: number;
  lng: number;
  /** The accessibility label. `content` is redrawn only when `label` or `isSelected` changes. */
  label: string;
  isSelected?: boolean;
  /** Centred on the coordinate. Android draws it as a bitmap, so it cannot be interactive. */
  content: ReactNode;
  onPress?: () => void;
}

export interface MapArea {
  lat: number;
  lng: number;
  radiusKm: number;
}

export interface MapViewHandle {
  moveTo: (region: MapRegion) => void;
}

/** The map fills its parent. */
export interface MapViewProps {
  label: string;
  initialRegion: MapRegion;
  /** Called after a gesture or `moveTo` ends, and possibly after the first layout. */
  onRegionChange?: (region: MapRegion) => void;
  markers?: readonly MapMarker[];
  area?: MapArea;
  /** Called for a press outside every marker. */
  onPress?: (point: { lat: number; lng: number }) => void;
  /** Defaults to true. When false, touches reach the parent. */
  isInteractive?: boolean;
  /**
   * The height in points that other views cover at the bottom. The provider's logo and legal link
   * are drawn above it, and every region describes the area above it.
   */
  bottomInset?: number;
  ref?: Ref<MapViewHandle>;
}

/** Inline, except on Android, where mounting it opens the system dialog. */
export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}

export type SheetTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Views that are backed by a native module. */
export interface NativeViews {
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  SheetTextInput: ComponentType<SheetTextInputProps>;
}
