import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState, type ReactElement, type ReactNode } from 'react';

import {
  Button,
  ConfirmationSheet,
  DateField,
  Sheet,
  Text,
  TextField,
  UiProvider,
} from '../../../mobile/src/components/ui';
import { ServicesContext } from '../../../mobile/src/context/ServicesContext';
import type { Services } from '../../../mobile/src/services/services';
import { deviceViews } from '../../../mobile/src/services/views/deviceViews';
import { colors } from '../../../mobile/src/theme/colors';

// The design system reads only `views`.
const services = { views: deviceViews } as Services;

function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <ServicesContext value={services}>
      <UiProvider>{children}</UiProvider>
    </ServicesContext>
  );
}

function renderComponent(element: ReactElement): void {
  render(element, { wrapper: Providers });
}

async function waitForUnmount(text: string): Promise<void> {
  await waitFor(() =>
    expect(screen.queryAllByText(text, { includeHiddenElements: true }).length).toBe(0),
  );
}

describe('Button', () => {
  test('calls onPress without the press event', async () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Publish" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Publish' }));

    expect(onPress.mock.calls).toEqual([[]]);
  });

  test.each([{ isBusy: true }, { isDisabled: true }])('ignores a press with %o', async (props) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Publish" onPress={onPress} {...props} />);

    await userEvent.press(screen.getByRole('button', { name: 'Publish', disabled: true }));

    expect(onPress).not.toHaveBeenCalled();
  });

  test('calls the onPress of its latest render', async () => {
    const onPress = jest.fn();
    renderComponent(<Button label="Publish" onPress={jest.fn()} />);
    screen.rerender(<Button label="Publish" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button', { name: 'Publish' }));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('does not render again for a new onPress', () => {
    renderComponent(<Button label="Publish" onPress={jest.fn()} />);
    const initialProps = screen.getByRole('button').props;

    screen.rerender(<Button label="Publish" onPress={jest.fn()} />);

    expect(screen.getByRole('button').props).toBe(initialProps);
  });

  test('resolves its classes to theme values', () => {
    renderComponent(<Button label="Publish" onPress={jest.fn()} />);

    expect(screen.getByRole('button')).toHaveStyle({
      backgroundColor: colors.light.primary,
      minHeight: 52,
    });
    expect(screen.getByText('Publish')).toHaveStyle({
      fontFamily: 'PlusJakartaSans_700Bold',
      fontSize: 16,
      lineHeight: 22,
    });
  });
});

describe('Sheet', () => {
  function ListingMenu(): ReactElement {
    const [openSheet, setOpenSheet] = useState<'menu' | 'confirmation' | null>(null);
    const [rent, setRent] = useState('');
    const closeSheet = (): void => setOpenSheet(null);
    return (
      <>
        <Button label="More" onPress={() => setOpenSheet('menu')} />
        <Sheet isOpen={openSheet === 'menu'} title="Options" onClose={closeSheet}>
          <TextField
            label="Rent"
            value={rent}
            onChangeText={(text) => setRent(text.replace(/\D/g, ''))}
          />
          <Button label="Delete listing" onPress={() => setOpenSheet('confirmation')} />
        </Sheet>
        <ConfirmationSheet
          isOpen={openSheet === 'confirmation'}
          title="Delete this listing?"
          message="Its photos are deleted too."
          confirmLabel="Delete"
          onConfirm={closeSheet}
          onClose={closeSheet}
        />
      </>
    );
  }

  async function openMenu(): Promise<void> {
    renderComponent(<ListingMenu />);
    await userEvent.press(screen.getByRole('button', { name: 'More' }));
  }

  afterEach(() => jest.restoreAllMocks());

  test('shows its content and hides the screen from assistive technology', async () => {
    await openMenu();

    expect(screen.getByRole('heading', { name: 'Options' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
  });

  test('unmounts its content on Close', async () => {
    await openMenu();

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    await waitForUnmount('Options');
    expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
  });

  test('stays open when it replaces another sheet', async () => {
    await openMenu();

    await userEvent.press(screen.getByRole('button', { name: 'Delete listing' }));

    await waitForUnmount('Options');
    expect(screen.getByText('Delete this listing?')).toBeOnTheScreen();
  });

  test('unmounts its content with its owner', async () => {
    await openMenu();

    screen.rerender(<Text>Another screen</Text>);

    await waitForUnmount('Options');
    expect(screen.getByText('Another screen')).toBeOnTheScreen();
  });

  test('shows Try again after a render error in its content', () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    function FailingContent(): never {
      throw new Error('FailingContent failed to render');
    }

    renderComponent(
      <Sheet isOpen title="Options" onClose={jest.fn()}>
        <FailingContent />
      </Sheet>,
    );

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('keeps a text field controlled by state outside it', async () => {
    await openMenu();

    await userEvent.type(screen.getByLabelText('Rent'), '9,500x');

    expect(screen.getByLabelText('Rent')).toHaveDisplayValue('9500');
  });
});

describe('DateField', () => {
  async function openPicker(value: string): Promise<jest.Mock> {
    const onChange = jest.fn();
    renderComponent(
      <DateField
        label="Available from"
        value={value}
        minimumDate="2030-01-10"
        onChange={onChange}
      />,
    );
    await userEvent.press(screen.getByRole('button', { name: 'Available from' }));
    return onChange;
  }

  test('shows its value in words', () => {
    renderComponent(<DateField label="Available from" value="2030-02-01" onChange={jest.fn()} />);

    expect(screen.getByText('1 Feb 2030')).toBeOnTheScreen();
  });

  test('reports the local calendar date at 00:30 IST', async () => {
    const onChange = await openPicker('');

    fireEvent(screen.getByLabelText('Date picker'), 'change', new Date('2030-02-01T00:30+05:30'));
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith('2030-02-01');
  });

  test('starts at minimumDate when its value is earlier', async () => {
    const onChange = await openPicker('2029-12-01');

    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith('2030-01-10');
  });

  test('discards the selection on Close', async () => {
    const onChange = await openPicker('2030-02-01');

    fireEvent(screen.getByLabelText('Date picker'), 'change', new Date('2030-03-01T12:00'));
    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onChange).not.toHaveBeenCalled();
  });
});
