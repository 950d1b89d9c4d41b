import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { useColorScheme } from 'react-native';
import { Marker } from 'react-native-maps';

import { DeviceMapView } from '../../../mobile/src/services/views/DeviceMapView';
import type { MapViewHandle } from '../../../mobile/src/services/views/nativeViews';
import { ThemeProvider } from '../../../mobile/src/theme';
import { dragMap, emitMapReady, getMapProps, MAP_LABEL, mockMapCamera } from './mapControls';

const INITIAL_REGION = { lat: 12.9, lng: 77.6, latSpan: 0.1, lngSpan: 0.1 };

function renderMap(props = {}) {
  const mapRef = createRef<MapViewHandle>();
  function buildElement(themeName: 'light' | 'dark') {
    jest.mocked(useColorScheme).mockReturnValue(themeName);
    return (
      <ThemeProvider>
        <DeviceMapView ref={mapRef} label={MAP_LABEL} initialRegion={INITIAL_REGION} {...props} />
      </ThemeProvider>
    );
  }
  render(buildElement('light'));
  return { mapRef, switchToDarkTheme: () => screen.rerender(buildElement('dark')) };
}

afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

test('a theme change remounts the map at its last region', () => {
  const { switchToDarkTheme } = renderMap();
  const lightMap = screen.getByLabelText(MAP_LABEL);
  dragMap({ lat: 13, lng: 77.7 });

  switchToDarkTheme();

  expect(lightMap).not.toBeOnTheScreen();
  expect(getMapProps()).toMatchObject({
    userInterfaceStyle: 'dark',
    initialRegion: { latitude: 13, longitude: 77.7 },
  });
});

test('a move during the remount is deferred until the new map is ready', () => {
  const animateToRegion = mockMapCamera();
  const { mapRef, switchToDarkTheme } = renderMap();
  emitMapReady();
  switchToDarkTheme();

  mapRef.current.moveTo({ ...INITIAL_REGION, lat: 13 });
  expect(animateToRegion).not.toHaveBeenCalled();

  emitMapReady();
  expect(animateToRegion.mock.calls).toMatchObject([[{ latitude: 13 }, 1]]);
});

test('bottomInset becomes mapPadding once the map is ready', () => {
  renderMap({ bottomInset: 90 });
  expect(getMapProps().mapPadding).toBeUndefined();

  emitMapReady();

  expect(getMapProps().mapPadding).toEqual({ top: 0, right: 0, bottom: 90, left: 0 });
});

test('a marker stops tracking view changes after its layout', async () => {
  renderMap({ markers: [{ ...INITIAL_REGION, id: 'room', label: 'The room', content: null }] });
  emitMapReady();

  act(() => screen.getByLabelText('The room').findByProps({ collapsable: false }).props.onLayout());

  await waitFor(() => expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false));
});
