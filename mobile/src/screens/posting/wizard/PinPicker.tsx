import { coordinatesSchema, type Coordinates, type Locality } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  FieldError,
  Icon,
  IconTile,
  Screen,
  ScreenHeader,
  Tag,
  Text,
  useAndroidBackButton,
} from '../../../components/ui';
import { useServices } from '../../../context/ServicesContext';
import type { MapRegion, MapViewHandle } from '../../../services/views/nativeViews';
import { resolvePinLocality } from './resolvePinLocality';

const CITY_SPAN_DEGREES = 0.15;
const LOCALITY_SPAN_DEGREES = 0.015;

function getInitialRegion({ name, city, lat, lng }: Locality): MapRegion {
  const span = name === city ? CITY_SPAN_DEGREES : LOCALITY_SPAN_DEGREES;
  return { lat, lng, latSpan: span, lngSpan: span };
}

/** Its tip is at the centre of the parent. */
function CenterPin(): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-x-0 bottom-1/2 items-center">
      <Tag tone="scrim" label="Move the map to your building" className="mb-2" />
      <View className="h-11 w-11 items-center justify-center rounded-full border-2 border-surface bg-primary">
        <Icon name="home" color="on-primary" />
      </View>
      <View className="-mt-0.5 h-4 w-[3px] rounded-b-full bg-primary" />
    </View>
  );
}

interface PinPickerProps {
  start: Locality;
  onConfirm: (locality: Locality) => void;
  onCancel: () => void;
}

export function PinPicker({ start, onConfirm, onCancel }: PinPickerProps): ReactElement {
  const { geocoder, views } = useServices();
  const navigation = useNavigation();
  const mapRef = useRef<MapViewHandle>(null);
  const initialRegion = getInitialRegion(start);
  const [region, setRegion] = useState(initialRegion);
  const locality = resolvePinLocality(geocoder, start, region);
  const error = coordinatesSchema.safeParse(region).error?.issues[0]?.message;
  useAndroidBackButton(true, onCancel);

  // On iOS, a drag of the map from its left edge would otherwise close the whole wizard.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  function movePin(point: Coordinates): void {
    const nextRegion = { ...region, ...point };
    setRegion(nextRegion);
    mapRef.current?.moveTo(nextRegion);
  }

  const footer = (
    <>
      <View accessible role="status" className="flex-row items-center gap-3 pb-3 pt-2">
        <IconTile icon="location-outline" />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1}>
            {locality.name}
          </Text>
          <Text variant="caption" color="muted">
            Others see the area, never this pin.
          </Text>
        </View>
      </View>
      <FieldError message={error} />
      <Button
        label="Confirm pin"
        isDisabled={error !== undefined}
        onPress={() => onConfirm(locality)}
      />
    </>
  );

  return (
    <Screen
      background="surface"
      header={<ScreenHeader title="Place the pin" onBack={onCancel} />}
      footer={footer}
    >
      <views.MapView
        ref={mapRef}
        label="Map for placing the pin"
        initialRegion={initialRegion}
        onRegionChange={setRegion}
        onPress={movePin}
      />
      <CenterPin />
    </Screen>
  );
}
