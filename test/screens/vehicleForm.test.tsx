import { screen } from '@testing-library/react-native';

import { SAMPLE } from '../../dev/registry/sampleVehicles';
import { aPhone, doubleTap, launch, openVehicle, pickDate, tap, type } from '../support/app';
import { pullToRefresh } from '../support/pull';
import { aListedCar, aVehicle } from '../support/vehicles';

async function openForm(phone = aPhone()) {
  await launch(phone);
  await tap('הרכבים שלי');
  await tap('הוספת רכב');
  return phone;
}

async function search(number) {
  await type(/^מספר/, String(number));
  await tap('חיפוש במאגר');
}

test.each([
  ['has no published date', SAMPLE.motorcycle, {}, /לא מפרסם תאריך טסט/],
  ['is not found', 1111111, {}, /אין במאגרים רכב/],
  ['cannot be checked', SAMPLE.cleanCar, { all: 'serverError' }, /המאגר לא זמין/],
])(
  'a vehicle that %s says so, and is saved with a manual date',
  async (_, number, faults, message) => {
    const phone = await openForm();
    phone.ministry.faults = faults;
    await search(number);
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pickDate(/הטסט בתוקף עד/, '2027-09-01');
    await tap('שמירה');
    expect(phone.storedVehicles()).toMatchObject([
      { testSource: 'manual', testDueDate: '2027-09-01' },
    ]);
  },
);

test('a car saved during an outage turns automatic at the next sync', async () => {
  const phone = await openForm();
  phone.ministry.faults.all = 'serverError';
  await search(SAMPLE.cleanCar);
  await tap('שמירה');

  phone.ministry.faults = {};
  await pullToRefresh();
  expect(phone.storedVehicles()).toMatchObject([
    { make: 'טויוטה', testSource: 'registry', testDueDate: '2027-05-30' },
  ]);
});

test.each([
  ['its open recalls', SAMPLE.troubledCar, 'שני ריקולים פתוחים'],
  ['that it is off the road', SAMPLE.cancelled, 'הרכב הורד מהכביש'],
])('a vehicle that was just added shows %s', async (_, number, banner) => {
  await openForm();
  await search(number);
  await tap('שמירה');
  await tap('חזרה');
  expect(screen.getByText(banner)).toBeOnTheScreen();
});

test('a motorcycle added under the default kind is saved as a motorcycle', async () => {
  const phone = await openForm();
  await search(SAMPLE.motorcycle);
  await tap('שמירה');
  expect(phone.storedVehicles()).toMatchObject([{ kind: 'motorcycle' }]);
});

test('a duplicate says so, and leads to the vehicle', async () => {
  await openForm(aPhone([aListedCar('2027-05-30', { nickname: 'הלבנה' })]));
  await type('מספר רכב', '76-543-21');
  expect(screen.getByRole('alert')).toHaveTextContent('כבר ברשימה שלכם');

  await tap('מעבר לרכב');
  expect(screen.getByTestId('deadline-test')).toBeOnTheScreen();
});

test('a machine is no duplicate of a road vehicle with the same digits', async () => {
  const phone = await openForm(aPhone([aVehicle({ plate: '123456' })]));
  await tap('צמ״ה');
  await search('123456');
  await tap('שמירה');
  expect(phone.storedVehicles()).toMatchObject([
    { kind: 'car' },
    { kind: 'equipment', make: 'LINDE' },
  ]);
});

test('changing the number after a search needs a new search', async () => {
  await openForm();
  await search(SAMPLE.cleanCar);
  await type('מספר רכב', String(SAMPLE.oldCar));
  expect(screen.queryByText(/COROLLA/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'שמירה' })).toBeNull();
});

test('a boat is not saved without its expiry', async () => {
  const phone = await openForm();
  await tap('כלי שיט');
  await type(/^מספר/, 'IL-1');
  await tap('שמירה');
  expect(screen.getByRole('alert')).toHaveTextContent('בחרו את התאריך שברישיון');
  expect(phone.storedVehicles()).toEqual([]);
});

test('a nickname over the limit is refused, not cut', async () => {
  await openForm();
  await type(/כינוי/, 'א'.repeat(41));
  await search(SAMPLE.cleanCar);
  expect(screen.getByRole('alert')).toHaveTextContent(/עד 40 תווים/);
});

test('a double tap on Save adds one vehicle', async () => {
  const phone = await openForm();
  await search(SAMPLE.cleanCar);
  await doubleTap('שמירה');
  expect(phone.storedVehicles()).toHaveLength(1);
});

test('a failed save says so, and keeps the form', async () => {
  const phone = await openForm();
  await search(SAMPLE.cleanCar);
  phone.storage.failsToWrite = true;
  await tap('שמירה');
  expect(screen.getByText(/השינוי לא נשמר/)).toBeOnTheScreen();
  expect(screen.getByLabelText('מספר רכב')).toHaveDisplayValue('76-543-21');
});

test('leaving a half-filled form asks first', async () => {
  await openForm();
  await type('מספר רכב', '765');
  await tap('חזרה');
  await tap('יציאה בלי לשמור');
  expect(screen.getByText('הוסיפו את הרכב הראשון שלכם')).toBeOnTheScreen();
});

test('permission is asked when the first deadline is saved, not at launch', async () => {
  const phone = aPhone();
  phone.reminders.status = 'askable';
  await openForm(phone);
  await search(SAMPLE.cleanCar);
  expect(phone.reminders.prompts).toBe(0);

  await tap('שמירה');
  expect(phone.reminders.prompts).toBe(1);
  expect(phone.reminderTimes()).toEqual(['2027-05-16 09:00', '2027-05-30 09:00']);
});

describe('editing', () => {
  test.each(['Mom’s Corolla', '👨‍👩‍👧 🚗', '{{x}} $t(a) <b> {{date}}'])(
    'the nickname %s shows as typed everywhere',
    async (nickname) => {
      const phone = await openVehicle(aListedCar('2027-05-30'));
      await tap('עריכה');
      await type(/כינוי/, nickname);
      await tap('שמירה');

      expect(screen.getByText(nickname, { exact: false })).toBeOnTheScreen();
      expect([...phone.reminders.scheduled.values()][0].title).toContain(nickname);
      expect(phone.widget.snapshot.items[0].nickname).toBe(nickname);
    },
  );

  test("the number brings the new vehicle's details and date", async () => {
    const phone = await openVehicle(aListedCar('2027-05-30'));
    await tap('עריכה');
    await search(SAMPLE.oldCar);
    await tap('שמירה');
    expect(phone.storedVehicles()).toMatchObject([{ make: 'מזדה', testDueDate: '2027-01-19' }]);
  });
});
