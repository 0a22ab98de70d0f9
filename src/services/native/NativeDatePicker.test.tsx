import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../i18n/i18n';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const FIRST_OF_MARCH = new Date(2027, 2, 1, 12);

const createPicker = (onSelect = () => undefined) => (
  <NativeDatePicker title="First day" day="2027-01-10" onSelect={onSelect} onDismiss={() => undefined} />
);

afterEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  it('reports the day that the dialog returns', () => {
    const onSelect = jest.fn();
    render(createPicker(onSelect));

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, FIRST_OF_MARCH);

    expect(onSelect).toHaveBeenCalledWith('2027-03-01');
  });

  it('does not reopen the dialog when its form renders again', () => {
    render(createPicker());

    screen.rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
} else {
  it('reports only the day that is confirmed with Done', () => {
    const onSelect = jest.fn();
    render(createPicker(onSelect));

    fireEvent(screen.getByLabelText('First day'), 'valueChange', {}, new Date(2027, 1, 10, 12));
    fireEvent(screen.getByLabelText('First day'), 'valueChange', {}, FIRST_OF_MARCH);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect.mock.calls).toEqual([['2027-03-01']]);
  });
}
