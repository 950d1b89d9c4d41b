import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Button, Screen, UiProvider, useToast } from '../../../mobile/src/components/ui';
import { TAB_BAR_HEIGHT } from '../../../mobile/src/components/ui/useTabBarInset';
import { TabBar } from '../../../mobile/src/navigation/TabBar';

const FOOTER_HEIGHT = 90;

function ToastButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast({ message: 'Saved' })} />;
}

function getBottomOffset(element) {
  return StyleSheet.flatten(element.props.style)?.bottom ?? getBottomOffset(element.parent);
}

function measureToastOffset() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return getBottomOffset(screen.getByRole('alert'));
}

test('a toast appears at the bottom of a screen with no bar', () => {
  render(<ToastButton />, { wrapper: UiProvider });

  expect(measureToastOffset()).toBe(12);
});

test("a toast appears above the screen's footer", () => {
  render(<Screen footer={<ToastButton />}>{null}</Screen>, { wrapper: UiProvider });
  const layout = { height: FOOTER_HEIGHT };
  fireEvent(screen.getByRole('button'), 'layout', { nativeEvent: { layout } });

  expect(measureToastOffset()).toBeGreaterThan(FOOTER_HEIGHT);
});

test('a toast appears above the tab bar', () => {
  render(
    <UiProvider>
      <ToastButton />
      <TabBar state={{ routes: [] }} insets={{}} />
    </UiProvider>,
  );

  expect(measureToastOffset()).toBeGreaterThan(TAB_BAR_HEIGHT);
});
