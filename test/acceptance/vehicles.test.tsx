import { screen } from '@testing-library/react-native';

import { carRows } from '../../dev/registry/rows';
import { PALETTES } from '../../src/theme/colors';
import { aPhone, launch, openVehicle, part, pickDate, tap, type } from '../support/app';
import { carProgress, pullToRefresh, touchPage } from '../support/pull';
import { aBoat, aListedCar, aVehicle } from '../support/vehicles';

test("6. an added car is saved with the registry's test date, marked automatic", async () => {
  const phone = await launch();
  await tap('הרכבים שלי');
  await tap('הוספת רכב');
  await tap('רכב');
  await type('מספר רכב', '7654321');
  await tap('חיפוש במאגר');
  await tap('שמירה');

  expect(part('deadline-test').getByText('30/05/2027')).toBeOnTheScreen();
  expect(part('deadline-test').getByText('מתעדכן אוטומטית')).toBeOnTheScreen();
  expect(phone.storedVehicles()).toMatchObject([
    { testSource: 'registry', testDueDate: '2027-05-30' },
  ]);
});

test('7. insurance due in 20 days with a 14-day lead reminds in 6 days at 09:00', async () => {
  const phone = await openVehicle(aVehicle({ kind: 'trailer', plate: '9988776' }));
  await pickDate(/בתוקף עד: ביטוח חובה/, '2027-01-27');

  expect(phone.reminderTimes()).toEqual(['2027-01-13 09:00', '2027-01-27 09:00']);
});

test('8. a pull after a new test moves the test date and its reminders', async () => {
  const phone = aPhone([aListedCar('2027-01-17')]);
  phone.ministry.replace(carRows(7654321, { vehicle: { tokef_dt: '2027-01-17' } }));
  await launch(phone);
  await tap('הרכבים שלי');
  expect(phone.reminderTimes()).toEqual(['2027-01-17 09:00']);

  phone.ministry.replace(carRows(7654321, { vehicle: { tokef_dt: '2028-01-17' } }));
  await pullToRefresh();

  expect(screen.getByText('טסט בעוד 375 ימים')).toBeOnTheScreen();
  expect(phone.reminderTimes()).toEqual(['2028-01-03 09:00', '2028-01-17 09:00']);
});

test('9. a boat that expires in 5 days is orange, and nearest in the widget', async () => {
  const phone = await launch(aPhone([aListedCar('2027-05-30')]));
  await tap('הרכבים שלי');
  await tap('הוספת רכב');
  await tap('כלי שיט');
  await type(/מספר רישיון/, 'IL-4471');
  await pickDate(/רישיון השיט/, '2027-01-12');
  await tap('שמירה');
  await tap('חזרה');

  expect(screen.getByText('חידוש רישיון שיט בעוד 5 ימים')).toHaveStyle({
    color: PALETTES.dark.warning,
  });
  expect(phone.widget.snapshot.items[0]).toMatchObject({
    nickname: 'IL-4471',
    kind: 'boat_licence',
    daysLeft: 5,
  });
});

test('10. deleting a vehicle removes its row, its reminders and its widget entry', async () => {
  const phone = await openVehicle(aBoat('2027-03-01'));
  expect(phone.reminderTimes()).toHaveLength(2);

  await tap('מחיקת הרכב');
  await tap('מחיקה');

  expect(screen.getByText('הוסיפו את הרכב הראשון שלכם')).toBeOnTheScreen();
  expect(phone.reminderTimes()).toEqual([]);
  expect(phone.widget.snapshot.items).toEqual([]);
});

test('12. at half the pull the car is halfway, and releasing there does not refresh', async () => {
  const phone = await launch(aPhone([aListedCar('2027-05-30')]));
  await tap('הרכבים שלי');
  phone.ministry.requests.length = 0;

  const finger = await touchPage();
  await finger.moveTo(40);
  expect(carProgress()).toBeCloseTo(0.5);

  await finger.release();
  expect(carProgress()).toBeCloseTo(0);
  expect(phone.ministry.requests).toEqual([]);
});
