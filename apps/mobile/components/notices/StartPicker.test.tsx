import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '@/testing/render';
import { StartPicker } from './StartPicker';

const earliest = new Date(2027, 2, 1, 9, 0);
const latest = new Date(2027, 2, 8, 9, 0);

function renderPicker() {
  const onChange = jest.fn();
  const value = new Date(2027, 2, 1, 10, 0).toISOString();
  renderScreen(() => <StartPicker label="Start" {...{ value, earliest, latest, onChange }} />);
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

it('is one picker for day and time on iOS, held to the week and to whole minutes', () => {
  const onChange = renderPicker();
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  expect(picker.props).toMatchObject({ mode: 'datetime', minimumDate: earliest, maximumDate: latest });
  fireEvent(picker, 'valueChange', {}, new Date(2027, 2, 2, 19, 0, 42));
  expect(onChange).toHaveBeenCalledWith(new Date(2027, 2, 2, 19, 0).toISOString());
});

it('asks for the day and then the time on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const onChange = renderPicker();
  fireEvent.press(screen.getByText('Today, 10:00 AM'));

  const [askDay] = open.mock.lastCall;
  expect(askDay).toMatchObject({ mode: 'date', minimumDate: earliest, maximumDate: latest });
  askDay.onValueChange({}, new Date(2027, 2, 3, 10, 0));
  expect(onChange).not.toHaveBeenCalled();

  const [askTime] = open.mock.lastCall;
  expect(askTime).toMatchObject({ mode: 'time', value: new Date(2027, 2, 3, 10, 0) });
  askTime.onValueChange({}, new Date(2027, 2, 3, 19, 15));
  expect(onChange).toHaveBeenCalledWith(new Date(2027, 2, 3, 19, 15).toISOString());
});
