import { screen } from '@testing-library/react-native';

import { FRAME_MS } from '../../dev/standIns/fakeScanner';
import { aPhone, control, launch, setAppState, tap, wait } from '../support/app';

async function openScan(scanner = {}) {
  const phone = aPhone();
  Object.assign(phone.scanner, scanner);
  await launch(phone);
  await tap('סרקו');
  return phone;
}

const camera = () => screen.queryByTestId('camera', { hidden: true });

test('an ungrouped reading waits for a tap', async () => {
  await openScan({ inView: ['7654321'] });
  await wait(4 * FRAME_MS);
  await tap('מספר רכב 76-543-21');
  expect(screen.getByText('68,420 ק״מ')).toBeOnTheScreen();
});

test('the hint comes after eight seconds without a match', async () => {
  await openScan();
  await wait(7000);
  expect(screen.queryByText(/התקרבו/)).toBeNull();
  await wait(1000);
  expect(screen.getByText(/התקרבו/)).toBeOnTheScreen();
});

test('the camera pauses after a minute, until asked to go on', async () => {
  await openScan();
  await wait(60_000);
  expect(camera()).toBeNull();
  await tap('סרקו שוב');
  expect(camera()).toBeOnTheScreen();
});

test('the torch button switches the torch', async () => {
  const phone = await openScan();
  await tap('פנס');
  expect(screen.UNSAFE_getByType(phone.scanner.Camera).props.isTorchOn).toBe(true);
});

test.each(['inactive', 'background'])('the camera stops when the app is %s', async (state) => {
  await openScan();
  await setAppState(state);
  expect(camera()).toBeNull();
});

test('the camera stops when the screen is left', async () => {
  await openScan();
  await tap('סגירה');
  expect(camera()).toBeNull();
});

test('coming back from the settings with permission starts the camera', async () => {
  const phone = await openScan({ status: 'blocked' });
  await setAppState('background');
  phone.scanner.status = 'granted';
  await setAppState('active');
  expect(camera()).toBeOnTheScreen();
});

test('a refused prompt is not shown again on return', async () => {
  const phone = await openScan({ status: 'askable', answer: 'askable' });
  await setAppState('background');
  await setAppState('active');
  expect(phone.scanner.prompts).toBe(1);
});

test('a camera that fails says so', async () => {
  await openScan({ isBroken: true });
  await wait(FRAME_MS);
  expect(screen.getByText('לא הצלחנו להפעיל את המצלמה')).toBeOnTheScreen();
});

test.each(['granted', 'blocked'])(
  'a plate in a saved photo is offered, with the camera %s',
  async (status) => {
    await openScan({ status, savedPhoto: ['03-5550142', '876:54-321'] });
    await tap('בחירת תמונה');
    expect(control('מספר רכב 876-54-321')).toBeOnTheScreen();
  },
);

test('a photo without a plate says so', async () => {
  await openScan({ savedPhoto: ['FOR SALE'] });
  await tap('בחירת תמונה');
  expect(screen.getByText('לא מצאנו מספר רכב בתמונה')).toBeOnTheScreen();
});

test('from Add Vehicle, a scan fills the form and finds the vehicle', async () => {
  const phone = await launch();
  phone.scanner.inView = ['76-543-21'];
  await tap('הרכבים שלי');
  await tap('הוספת רכב');
  await tap('סריקת הלוחית');
  await wait(2 * FRAME_MS);
  await wait();

  expect(screen.getByLabelText('מספר רכב')).toHaveDisplayValue('76-543-21');
  expect(screen.getByText(/נמצא.*COROLLA/)).toBeOnTheScreen();
});
