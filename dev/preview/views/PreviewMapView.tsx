import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type PointerEvent,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { PressableArea, Text } from '../../../mobile/src/components/ui';
import type { MapMarker, MapViewProps } from '../../../mobile/src/services/views/nativeViews';
import {
  fitRegion,
  getVisibleRegion,
  panCamera,
  projectCoordinate,
  zoomCamera,
  type Camera,
  type Point,
  type Size,
} from './mapCamera';
import { SchematicMap } from './SchematicMap';

const REGION_DEBOUNCE_MS = 150;
const DRAG_THRESHOLD = 4;
const WHEEL_DELTA_PER_DOUBLING = 400;

interface PreviewMarkerProps {
  marker: MapMarker;
  camera: Camera;
  size: Size;
}

function PreviewMarker({ marker, camera, size }: PreviewMarkerProps): ReactElement | null {
  const { x, y } = projectCoordinate(marker, camera, size);
  if (x < 0 || y < 0 || x > size.width || y > size.height) return null;
  return (
    <div
      style={{
        position: 'absolute',
        left: x,
        top: y,
        width: 'max-content',
        transform: 'translate(-50%, -50%)',
        zIndex: marker.isSelected ? 1 : 0,
      }}
    >
      <PressableArea
        role={marker.onPress ? 'button' : 'img'}
        label={marker.label}
        aria-selected={marker.isSelected}
        onPress={() => marker.onPress?.()}
        className="items-center justify-center"
      >
        {marker.content}
      </PressableArea>
    </div>
  );
}

/** A drag pans the map. The wheel or a double click zooms it. */
export function PreviewMapView({
  label,
  initialRegion,
  onRegionChange,
  markers = [],
  area,
  onPress,
  isInteractive = true,
  bottomInset = 0,
  ref,
}: MapViewProps): ReactElement {
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState<Size>();
  const [isDragging, setIsDragging] = useState(false);
  const lastPointerRef = useRef<Point>(null);
  const camera = size && fitRegion(region, size);

  useImperativeHandle(ref, () => ({ moveTo: setRegion }), []);

  const reportRegion = useEffectEvent(() => {
    if (camera) onRegionChange?.(getVisibleRegion(camera, size));
  });

  useEffect(() => {
    if (isDragging) return;
    const timer = setTimeout(() => reportRegion(), REGION_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [region, size?.width, size?.height, isDragging]);

  function updateCamera(transformCamera: (current: Camera) => Camera): void {
    if (size)
      setRegion((current) => getVisibleRegion(transformCamera(fitRegion(current, size)), size));
  }

  function handlePointerDown(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    lastPointerRef.current = { x: event.clientX, y: event.clientY };
  }

  function handlePointerMove({ clientX, clientY }: PointerEvent): void {
    if (!lastPointerRef.current) return;
    const offset = { x: clientX - lastPointerRef.current.x, y: clientY - lastPointerRef.current.y };
    if (!isDragging && Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD) return;
    lastPointerRef.current = { x: clientX, y: clientY };
    setIsDragging(true);
    updateCamera((current) => panCamera(current, offset));
  }

  function handlePointerUp({ nativeEvent }: PointerEvent): void {
    if (isDragging || !camera || !lastPointerRef.current) return;
    const { lat, lng } = panCamera(camera, {
      x: size.width / 2 - nativeEvent.offsetX,
      y: size.height / 2 - nativeEvent.offsetY,
    });
    onPress?.({ lat, lng });
  }

  function endDrag(): void {
    lastPointerRef.current = null;
    setIsDragging(false);
  }

  return (
    <View
      role="group"
      aria-label={label}
      className={`flex-1 overflow-hidden bg-fill ${isInteractive ? '' : 'pointer-events-none'}`}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports a size of 0.
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height - bottomInset });
      }}
    >
      {camera && (
        <>
          <div
            style={{
              position: 'absolute',
              inset: 0,
              cursor: 'grab',
              touchAction: 'none',
              userSelect: 'none',
            }}
            onPointerDown={handlePointerDown}
            onPointerMove={handlePointerMove}
            onPointerUp={handlePointerUp}
            onLostPointerCapture={endDrag}
            onDoubleClick={() => updateCamera((current) => zoomCamera(current, 2))}
            onWheel={({ deltaY }) =>
              updateCamera((current) =>
                zoomCamera(current, 2 ** (-deltaY / WHEEL_DELTA_PER_DOUBLING)),
              )
            }
          >
            <SchematicMap camera={camera} size={size} bottomInset={bottomInset} area={area} />
          </div>
          {isInteractive && (
            <View className="pointer-events-none absolute left-4" style={{ bottom: bottomInset }}>
              <Text variant="caption" color="muted">
                Schematic map
              </Text>
            </View>
          )}
          {markers.map((marker) => (
            <PreviewMarker key={marker.id} marker={marker} camera={camera} size={size} />
          ))}
        </>
      )}
    </View>
  );
}
