import { screen } from '@testing-library/react-native';

import { FRAME_MS } from '../../dev/standIns/fakeScanner';
import { launch, lookUp, tap, wait } from '../support/app';

test('4. a plate in the frame fills the input, ticks and opens its report', async () => {
  const phone = await launch();
  phone.scanner.inView = ['IL 76:543-21'];
  await tap('סרקו');
  await wait(2 * FRAME_MS);
  await wait();

  expect(phone.device.ticks).toBe(1);
  expect(screen.getByText('68,420 ק״מ')).toBeOnTheScreen();
  await tap('חזרה');
  expect(screen.getByLabelText('מספר רכב')).toHaveDisplayValue('76-543-21');
});

test('5. with the camera denied, Scan explains, offers settings and takes a typed number', async () => {
  const phone = await launch();
  phone.scanner.status = 'blocked';
  await tap('סרקו');
  expect(screen.getByText('אין גישה למצלמה')).toBeOnTheScreen();

  await tap('פתיחת ההגדרות');
  expect(phone.device.settingsOpened).toBe(1);

  await lookUp('7654321');
  expect(screen.getByText('68,420 ק״מ')).toBeOnTheScreen();
});
