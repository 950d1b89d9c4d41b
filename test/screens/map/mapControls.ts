import { fireEvent, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { openTab } from '../../support/interactions';

export const MAP_LABEL = 'Map of places';

export const getMapProps = () => screen.UNSAFE_getByType(MapView).props;
export const findPin = (name: string | RegExp) => screen.findByRole('button', { name });
export const queryPin = (name: string | RegExp) => screen.queryByRole('button', { name });

export const emitMapReady = () => fireEvent(screen.getByLabelText(MAP_LABEL), 'mapReady');

export async function openMap() {
  await openTab('Map');
  await screen.findByLabelText(MAP_LABEL);
  emitMapReady();
}

export async function pressPin(name: string | RegExp) {
  fireEvent.press(await findPin(name), { stopPropagation: () => {} });
}

export function dragMap({ lat, lng }, span = 0.02) {
  const region = { latitude: lat, longitude: lng, latitudeDelta: span, longitudeDelta: span };
  fireEvent(screen.getByLabelText(MAP_LABEL), 'regionChangeComplete', { nativeEvent: { region } });
}

export function pressMap({ lat, lng }) {
  fireEvent.press(screen.getByLabelText(MAP_LABEL), {
    nativeEvent: { coordinate: { latitude: lat, longitude: lng } },
  });
}

/** Replaces the native camera: each camera command ends at once on its target region. */
export function mockMapCamera() {
  return jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation(function (region) {
    this.props.onRegionChangeComplete(region);
  });
}
