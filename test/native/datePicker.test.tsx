import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { datePicker } from '../../src/device/expo/datePicker';

const { Picker, presentation } = datePicker;
const tokyo = (time) => new Date(`${time}+09:00`);
const onChange = jest.fn();
const onDismiss = jest.fn();
const shared = { label: 'When', language: 'ja', onChange, onDismiss };
const date = { ...shared, mode: 'date', value: '1992-02-29', min: '1900-01-01', max: '2027-01-07' };
const time = { ...shared, mode: 'time', value: '09:00' };

if (Platform.OS === 'ios') {
  const turnTo = (instant) =>
    fireEvent(screen.getByLabelText('When'), 'change', {
      nativeEvent: { timestamp: instant.getTime() },
    });

  test('a date is picked on dark wheels in the user’s language, drawn in our sheet', () => {
    render(<Picker {...date} />);

    expect(presentation).toBe('inline');
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      mode: 'date',
      display: 'spinner',
      themeVariant: 'dark',
      locale: 'ja',
      value: tokyo('1992-02-29T12:00'),
      minimumDate: tokyo('1900-01-01T12:00'),
      maximumDate: tokyo('2027-01-07T12:00'),
    });
  });

  test('each turn reports the day that the wheels show', () => {
    render(<Picker {...date} />);
    turnTo(tokyo('1993-01-01T00:00'));
    turnTo(tokyo('1993-12-31T23:59'));

    expect(onChange.mock.calls).toEqual([['1993-01-01'], ['1993-12-31']]);
  });

  test('a time is reported on the 24-hour clock', () => {
    render(<Picker {...time} />);
    turnTo(tokyo('2027-01-07T20:01'));

    expect(onChange.mock.calls).toEqual([['20:01']]);
  });
} else {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  const dialog = () => open.mock.lastCall[0];

  test('a date is picked in the system’s dialog, which reports the day that it shows', () => {
    render(<Picker {...date} />);

    expect(presentation).toBe('dialog');
    expect(dialog()).toMatchObject({
      mode: 'date',
      display: 'spinner',
      value: tokyo('1992-02-29T12:00'),
      minimumDate: tokyo('1900-01-01T12:00'),
      maximumDate: tokyo('2027-01-07T12:00'),
    });
    dialog().onValueChange({}, tokyo('1993-01-01T00:00'));
    expect(onChange.mock.calls).toEqual([['1993-01-01']]);
  });

  test('a redraw behind the dialog neither reopens it nor loses the choice', () => {
    const latest = jest.fn();
    render(<Picker {...time} />);
    screen.rerender(<Picker {...time} onChange={latest} />);
    dialog().onValueChange({}, tokyo('2027-01-07T20:01'));

    expect(open).toHaveBeenCalledTimes(1);
    expect(dialog().value.getHours()).toBe(9);
    expect(latest.mock.calls).toEqual([['20:01']]);
  });

  test('cancelling changes nothing, and leaving the screen closes the dialog', () => {
    render(<Picker {...time} />);
    dialog().onDismiss();
    screen.unmount();

    expect(onDismiss).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
    expect(dismiss.mock.calls).toEqual([['time']]);
  });
}
