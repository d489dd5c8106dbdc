import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DialogDatePicker, InlineDatePicker } from '@/lib/native/date-picker';
import { toTimestamp } from '@/test/support/builders';

const mockDialog = { open: jest.fn(), dismiss: jest.fn() };

// The library's Android code runs as it is, on top of a replaced native module.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialog = {
    open: (options: object) => mockDialog.open(options),
    dismiss: () => mockDialog.dismiss(),
  };
  const getEnforcing = (name: string) =>
    /^RNC\w+Picker$/.test(name) ? dialog : registry.getEnforcing(name);
  return { ...registry, getEnforcing };
});

function createProps() {
  return { label: 'Sail date', value: '2026-07-05', onChange: jest.fn(), onClose: jest.fn() };
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  test('the calendar is inline and dark, and shows the value', () => {
    render(<InlineDatePicker {...createProps()} />);

    expect(screen.getByLabelText('Sail date').props).toMatchObject({
      displayIOS: 'inline',
      themeVariant: 'dark',
      date: toTimestamp('2026-07-05T12:00'),
    });
  });

  test('a picked day is reported as a local date and the calendar stays open', () => {
    const props = createProps();
    render(<InlineDatePicker {...props} />);

    fireEvent(screen.getByLabelText('Sail date'), 'change', {
      nativeEvent: { timestamp: toTimestamp('2026-07-12T23:30') },
    });

    expect(props.onChange).toHaveBeenCalledWith('2026-07-12');
    expect(props.onClose).not.toHaveBeenCalled();
  });
} else {
  test('a picked day is reported as a local date and closes the picker', async () => {
    const timestamp = toTimestamp('2026-07-12T23:30');
    mockDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
    const props = createProps();

    render(<DialogDatePicker {...props} />);

    await waitFor(() => expect(props.onClose).toHaveBeenCalledTimes(1));
    expect(props.onChange).toHaveBeenCalledWith('2026-07-12');
  });

  test('a dismissed dialog closes the picker and changes nothing', async () => {
    mockDialog.open.mockResolvedValue({ action: 'dismissedAction' });
    const props = createProps();

    render(<DialogDatePicker {...props} />);

    await waitFor(() => expect(props.onClose).toHaveBeenCalledTimes(1));
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('the dialog opens once, at the value, although the form re-renders', () => {
    mockDialog.open.mockReturnValue(new Promise(() => undefined));
    render(<DialogDatePicker {...createProps()} />);

    screen.rerender(<DialogDatePicker {...createProps()} />);

    expect(mockDialog.open.mock.calls).toMatchObject([
      [{ value: toTimestamp('2026-07-05T12:00') }],
    ]);
  });

  test('unmounting dismisses the dialog', () => {
    mockDialog.open.mockReturnValue(new Promise(() => undefined));
    render(<DialogDatePicker {...createProps()} />);

    screen.unmount();

    expect(mockDialog.dismiss).toHaveBeenCalledTimes(1);
  });
}
