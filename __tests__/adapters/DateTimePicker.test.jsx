import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimePicker as AndroidPicker } from '../../src/adapters/DateTimePicker.android';
import { DateTimePicker as IosPicker } from '../../src/adapters/DateTimePicker.ios';
import { AdaptersContext } from '../../src/contexts/AdaptersContext';
import { FeedbackProvider } from '../../src/contexts/FeedbackContext';
import '../../src/i18n';
import { createFakeAdapters } from '../support/fakeAdapters';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: props => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

const PICKED_DATE = new Date('2027-05-14T12:30Z');
const props = {
  mode: 'time',
  value: new Date('2027-05-14T09:00Z'),
  timeZone: 'Europe/Berlin',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(jest.clearAllMocks);

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => render(<AndroidPicker {...props} />));

  test('the dialog uses the given time zone', () => {
    expect(getDialogOptions().timeZoneName).toBe('Europe/Berlin');
  });

  test('a new callback does not reopen the dialog', () => {
    screen.rerender(<AndroidPicker {...props} onChange={() => {}} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('a confirmed value is passed to onChange', () => {
    getDialogOptions().onValueChange({}, PICKED_DATE);

    expect(props.onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });

  test('an error counts as a dismissal', () => {
    getDialogOptions().onError(new Error('No activity'));

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    render(
      <AdaptersContext value={createFakeAdapters()}>
        <FeedbackProvider>
          <IosPicker {...props} />
        </FeedbackProvider>
      </AdaptersContext>,
    );
    fireEvent(screen.getByTestId('picker'), 'valueChange', {}, PICKED_DATE);
  });

  test('Done passes the selected value to onChange, once', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onChange.mock.calls).toEqual([[PICKED_DATE]]);
  });

  test('closing the sheet is a dismissal', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });
});
