import { screen } from '@testing-library/react-native';

import {
  aPhone,
  doubleTap,
  openVehicle,
  part,
  pickDate,
  pickOption,
  setAppState,
  tap,
} from '../support/app';
import { aListedCar, aVehicle } from '../support/vehicles';

/** The registry publishes no date for a trailer, so a sync leaves these alone. */
const aTrailer = (dates = {}) => aVehicle({ kind: 'trailer', plate: '9988776', dates });
const dueDates = (phone) => phone.storedVehicles()[0].deadlines.map(({ dueDate }) => dueDate);

test("the registry's test date has no picker and no actions", async () => {
  await openVehicle(aListedCar('2027-05-30'));
  expect(part('deadline-test').queryByRole('button', { name: /בתוקף עד|חידשתי|הסרת/ })).toBeNull();
});

test('an earlier date in the registry keeps the stored one, and is flagged', async () => {
  await openVehicle(aListedCar('2027-12-01'));
  expect(part('deadline-test').getByText('01/12/2027')).toBeOnTheScreen();
  expect(part('deadline-test').getByText('בדקו מול המאגר')).toBeOnTheScreen();
});

test("a machine's past registry date can be overruled", async () => {
  const phone = await openVehicle(aVehicle({ kind: 'equipment', plate: '123456' }));
  await pickDate('בתוקף עד: טסט, 15/04/2012', '2027-08-01');
  expect(phone.storedVehicles()).toMatchObject([
    { testSource: 'manual', testDueDate: '2027-08-01' },
  ]);
});

test.each([
  ['30 ימים לפני', ['2027-03-02 09:00', '2027-04-01 09:00']],
  ['בלי תזכורת', []],
])('the lead "%s" leaves the reminders %j', async (option, times) => {
  const phone = await openVehicle(aTrailer({ compulsory_ins: '2027-04-01' }));
  await pickOption('תזכורת: ביטוח חובה', option);
  expect(phone.reminderTimes()).toEqual(times);
});

test('a cleared deadline takes its reminders with it', async () => {
  const phone = await openVehicle(aTrailer({ compulsory_ins: '2027-04-01' }));
  await tap('הסרת התאריך: ביטוח חובה');
  expect(phone.reminderTimes()).toEqual([]);
});

test('a date that could not be saved is not shown as saved', async () => {
  const phone = await openVehicle(aTrailer());
  phone.storage.failsToWrite = true;
  await pickDate(/בתוקף עד: ביטוח מקיף/, '2027-04-01');
  expect(screen.getByText(/השינוי לא נשמר/)).toBeOnTheScreen();
  expect(screen.queryByText('01/04/2027')).toBeNull();
});

test('a vehicle with no test date asks for one', async () => {
  await openVehicle(aTrailer());
  expect(part('deadline-test').getByText(/העתיקו אותו מהרישיון/)).toBeOnTheScreen();
});

test('cancelling a delete keeps the vehicle', async () => {
  const phone = await openVehicle(aTrailer());
  await tap('מחיקת הרכב');
  await tap('ביטול');
  expect(phone.storedVehicles()).toHaveLength(1);
});

describe('service', () => {
  test('by interval counts from the last service', async () => {
    const phone = await openVehicle(aTrailer());
    await tap('לפי תדירות');
    await pickDate(/הטיפול האחרון/, '2026-12-31');
    await pickOption('תדירות', 'כל חודשיים');
    expect(dueDates(phone)).toEqual(['2027-02-28']);
  });

  test('by interval counts from today once marked done', async () => {
    const phone = await openVehicle(aTrailer());
    await tap('לפי תדירות');
    await pickOption('תדירות', 'כל 6 חודשים');
    await pickDate(/הטיפול האחרון/, '2026-06-01');
    await tap('הטיפול בוצע');
    expect(dueDates(phone)).toEqual(['2027-07-07']);
  });

  test('marked done takes the interval that was just chosen', async () => {
    const phone = await openVehicle(aTrailer({ service: '2027-01-02' }));
    await tap('לפי תדירות');
    await pickOption('תדירות', 'כל 6 חודשים');
    await tap('הטיפול בוצע');
    expect(dueDates(phone)).toEqual(['2027-07-07']);
  });

  test('by date asks for the next date once marked done', async () => {
    const phone = await openVehicle(aTrailer({ service: '2027-01-02' }));
    await pickDate('הטיפול בוצע', '2027-10-01');
    expect(phone.storedVehicles()[0].deadlines).toMatchObject([
      { dueDate: '2027-10-01', lastDoneDate: '2027-01-07' },
    ]);
  });
});

describe('"Renewed"', () => {
  test.each([
    ['compulsory_ins', 'חידשתי לשנה: ביטוח חובה', '2028-01-02'],
    ['test', 'חידשתי לחצי שנה: טסט', '2027-07-02'],
  ])('moves %s on from its own date', async (kind, button, expected) => {
    const phone = await openVehicle(aTrailer({ [kind]: '2027-01-02' }));
    await tap(button);
    expect(dueDates(phone)).toEqual([expected]);
  });

  test('can be undone', async () => {
    const phone = await openVehicle(aTrailer({ compulsory_ins: '2027-01-20' }));
    await tap(/חידשתי לשנה/);
    await tap(/ביטול השינוי/);
    expect(phone.reminderTimes()).toEqual(['2027-01-20 09:00']);
  });

  test('moves one year on a double tap', async () => {
    const phone = await openVehicle(aTrailer({ compulsory_ins: '2027-01-20' }));
    await doubleTap(/חידשתי לשנה/);
    expect(dueDates(phone)).toEqual(['2028-01-20']);
  });

  test('is not repeated by a double tap on Undo', async () => {
    const phone = await openVehicle(aTrailer({ compulsory_ins: '2027-01-20' }));
    await tap(/חידשתי לשנה/);
    await doubleTap(/ביטול השינוי/, { secondLandsOn: /חידשתי לשנה/ });
    expect(dueDates(phone)).toEqual(['2027-01-20']);
  });

  test('is offered again while the date is still past', async () => {
    const phone = await openVehicle(aTrailer({ compulsory_ins: '2025-11-01' }));
    await tap(/חידשתי לשנה/);
    await tap(/חידשתי לשנה/);
    expect(dueDates(phone)).toEqual(['2027-11-01']);
  });

  test('is not undone by a double tap that lands on Undo', async () => {
    const phone = await openVehicle(aTrailer({ compulsory_ins: '2027-01-20' }));
    await doubleTap(/חידשתי לשנה/, { secondLandsOn: /ביטול השינוי/ });
    expect(dueDates(phone)).toEqual(['2028-01-20']);
  });
});

describe('with notifications denied', () => {
  async function openWithoutPermission() {
    const trailer = aTrailer({ test: '2027-04-01' });
    const phone = aPhone([trailer]);
    phone.reminders.status = 'blocked';
    return openVehicle(trailer, phone);
  }

  test('a banner leads to the settings, and nothing is scheduled', async () => {
    const phone = await openWithoutPermission();
    expect(screen.getByText('התזכורות כבויות')).toBeOnTheScreen();
    await tap('פתיחת ההגדרות');
    expect(phone.device.settingsOpened).toBe(1);
    expect(phone.reminderTimes()).toEqual([]);
  });

  test('coming back with permission schedules the reminders', async () => {
    const phone = await openWithoutPermission();
    await setAppState('background');
    phone.reminders.status = 'granted';
    await setAppState('active');
    expect(phone.reminderTimes()).toHaveLength(2);
  });
});
