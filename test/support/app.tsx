import AndroidDateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { createFakePhone } from './fakePhone';
import { NOW } from './vehicles';
import { App } from '../../App';
import { FakeScanner } from '../../dev/standIns/fakeScanner';
import { PhoneDatePicker } from '../../src/components/fields/PhoneDatePicker';
import { createAppCore } from '../../src/store/appCore';

/** Long enough for a screen's transition to end. */
const SETTLE_MS = 700;
const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function aPhone(vehicles = []) {
  const sharing = {
    shareAsImage: jest.fn(async () => {}),
    shareJsonFile: jest.fn(async () => {}),
    pickFile: jest.fn(async () => null),
  };
  return {
    ...createFakePhone(vehicles),
    scanner: new FakeScanner(),
    sharing,
    DatePicker: PhoneDatePicker,
  };
}

export const wait = (ms = SETTLE_MS) => act(() => jest.advanceTimersByTimeAsync(ms));

/** A screen mounts in one pass and loads in the next. */
async function settle() {
  await wait(0);
  await wait();
}

/** Starts the whole app from cold. */
export async function launch(phone = aPhone()) {
  render(<App services={phone} core={createAppCore(phone)} />);
  await settle();
  return phone;
}

export async function restart(phone) {
  screen.unmount();
  await launch(phone);
}

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await settle();
}

export const control = (name) => screen.getByRole(/^(button|tab|radio|switch)$/, { name });
export const part = (testID) => within(screen.getByTestId(testID));

let spotsTouched = 0;
const newSpot = () => ({ nativeEvent: { pageX: 0, pageY: 100 * ++spotsTouched } });

export async function tap(name) {
  fireEvent.press(control(name), newSpot());
  await settle();
}

/** Two quick taps on one spot. By the second, another control may have come to lie there. */
export async function doubleTap(name, { secondLandsOn } = {}) {
  const spot = newSpot();
  const target = control(name);
  fireEvent.press(target, spot);
  if (secondLandsOn) await wait(150);
  fireEvent.press(secondLandsOn ? control(secondLandsOn) : target, spot);
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait(0);
}

export async function lookUp(number) {
  await type('מספר רכב', String(number));
  await tap('בדקו');
}

/** Starts the app with one vehicle, and opens it. */
export async function openVehicle(vehicle, phone = aPhone([vehicle])) {
  await launch(phone);
  await tap('הרכבים שלי');
  await tap(new RegExp(vehicle.plate));
  return phone;
}

/** Opens the system's date picker with this button, and picks a date in it. */
export async function pickDate(buttonName, isoDate) {
  const timestamp = Date.parse(`${isoDate}T12:00`);
  if (Platform.OS === 'android') {
    AndroidDateDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
    await tap(buttonName);
  } else {
    await tap(buttonName);
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp },
    });
    await tap('אישור');
  }
}

export async function pickOption(label, optionText) {
  if (Platform.OS === 'ios') await tap(new RegExp(`^${label}`));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel.startsWith(label));
  const index = picker.props.children.findIndex(({ props }) => props.label === optionText);
  act(() => void picker.props.onValueChange(picker.props.children[index].props.value, index));
  await (Platform.OS === 'ios' ? tap('אישור') : settle());
}
