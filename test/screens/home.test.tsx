import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SAMPLE } from '../../dev/registry/sampleVehicles';
import { aPhone, control, launch, lookUp, restart, tap, type } from '../support/app';
import { aBoat } from '../support/vehicles';

test('a number pasted from a chat is grouped like a plate', async () => {
  await launch();
  await type('מספר רכב', '\u200f876.54 321\n');
  expect(screen.getByLabelText('מספר רכב')).toHaveDisplayValue('876-54-321');
});

test.each([
  ['1234', 'חסרות ספרות: צריך לפחות 5'],
  ['876543210', 'יותר מדי ספרות: אפשר עד 8'],
  ['76S4321', 'המספר צריך לכלול ספרות בלבד'],
])('%s is refused with its cause, and no request', async (number, message) => {
  const phone = await launch();
  await lookUp(number);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(phone.ministry.requests).toEqual([]);
});

test('a lookup is in the history after a restart', async () => {
  const phone = await launch();
  await lookUp(SAMPLE.motorcycle);
  await restart(phone);
  expect(control(/ימאהה MT-07.*33-221-10/)).toBeOnTheScreen();
});

test('a deadline 30 days off is highlighted, and leads to its vehicle', async () => {
  await launch(aPhone([aBoat('2027-02-06')]));
  await tap(/רישיון שיט בעוד 30 ימים/);
  expect(screen.getByTestId('deadline-boat_licence')).toBeOnTheScreen();
});

test('a deadline 31 days off is not highlighted', async () => {
  await launch(aPhone([aBoat('2027-02-07')]));
  expect(screen.queryByText(/רישיון שיט/)).toBeNull();
});

test('the page scrolls just far enough to keep Check above the keyboard', async () => {
  const keyboard = { isVisible: true, height: Dimensions.get('window').height - 250 };
  useKeyboardState.mockImplementation((select) => select(keyboard));
  await launch();
  fireEvent(control('בדקו'), 'layout', { nativeEvent: { layout: { y: 70, height: 200 } } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 20 });
});
