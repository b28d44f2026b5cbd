import { screen } from '@testing-library/react-native';

import { launch, lookUp, part, restart, tap } from '../support/app';

test('1. an empty app shows the history hint, and invites a first vehicle', async () => {
  await launch();
  expect(screen.getByText('הקלידו או סרקו מספר רכב')).toBeOnTheScreen();

  await tap('הרכבים שלי');
  expect(screen.getByText('הוסיפו את הרכב הראשון שלכם')).toBeOnTheScreen();
});

test('2. a lookup shows make, model, registration dates, odometer and the disclaimer', async () => {
  await launch();
  await lookUp('7654321');

  expect(screen.getByText('טויוטה COROLLA')).toBeOnTheScreen();
  expect(part('section-details').getByText('15/03/2021')).toBeOnTheScreen();
  expect(part('section-validity').getByText('בתוקף עד 30/05/2027')).toBeOnTheScreen();
  expect(part('section-odometer').getByText('68,420 ק״מ')).toBeOnTheScreen();
  expect(screen.getByText(/בדיקה במכון מורשה/)).toBeOnTheScreen();
});

test('3. an unknown number says so, and is not added to history', async () => {
  const phone = await launch();
  await lookUp('1111111');
  expect(screen.getByText('אין במאגרים רכב עם המספר הזה')).toBeOnTheScreen();

  await restart(phone);
  expect(screen.getByText('הקלידו או סרקו מספר רכב')).toBeOnTheScreen();
});

test('11. offline, a report viewed within 24 hours opens with its "Saved on" banner', async () => {
  const phone = await launch();
  await lookUp('7654321');

  phone.ministry.faults.all = 'hang';
  jest.setSystemTime(new Date('2027-01-08T09:00:00Z'));
  await restart(phone);
  await tap(/76-543-21/);

  expect(screen.getByText('נשמר ב־07/01/2027')).toBeOnTheScreen();
  expect(screen.getByText('68,420 ק״מ')).toBeOnTheScreen();
});
