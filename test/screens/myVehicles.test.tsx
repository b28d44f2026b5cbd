import { act, screen } from '@testing-library/react-native';

import { recallRow } from '../../dev/registry/rows';
import { aPhone, launch, setAppState, tap, wait } from '../support/app';
import { pullToRefresh } from '../support/pull';
import { aBoat, aListedCar, aVehicle } from '../support/vehicles';

async function openList(phone) {
  await launch(phone);
  await tap('הרכבים שלי');
  return phone;
}

test('the most urgent vehicle is first, and one without dates last', async () => {
  await openList(
    aPhone([
      aVehicle({ plate: '9988776' }),
      aBoat('2027-01-09', { plate: 'B1' }),
      aBoat('2027-01-04', { plate: 'B2' }),
    ]),
  );
  const badges = screen.getAllByText(/רישיון שיט|לא נקבעו/).map(({ props }) => props.children);
  expect(badges).toEqual([
    'חידוש רישיון שיט באיחור של 3 ימים',
    'חידוש רישיון שיט בעוד יומיים',
    'עוד לא נקבעו תאריכים',
  ]);
});

test('days left are right when the app returns the next morning', async () => {
  await openList(aPhone([aBoat('2027-01-09')]));
  await setAppState('background');
  jest.setSystemTime(new Date('2027-01-08T05:00:00Z'));
  await setAppState('active');
  expect(screen.getByText('חידוש רישיון שיט מחר')).toBeOnTheScreen();
});

test('a refresh that fails says so, and keeps the list', async () => {
  const phone = aPhone([aListedCar('2027-05-30')]);
  phone.ministry.faults.all = 'serverError';
  await openList(phone);
  await pullToRefresh();
  expect(screen.getByText(/העדכון ממשרד התחבורה לא הושלם/)).toBeOnTheScreen();
  expect(screen.getByText('טסט בעוד 143 ימים')).toBeOnTheScreen();
});

test('a new recall shows on its vehicle', async () => {
  const phone = await openList(aPhone([aListedCar('2027-05-30')]));
  phone.ministry.add([recallRow(7654321, 42)]);
  await pullToRefresh();
  await tap(/ריקול פתוח/);
  expect(screen.getByText(/ריקול 42: החלפת כרית האוויר/)).toBeOnTheScreen();
});

test('a reminder that the phone refused is reported', async () => {
  const phone = aPhone([aBoat('2027-06-01')]);
  phone.reminders.failsToSchedule = true;
  await openList(phone);
  expect(screen.getByText('חלק מהתזכורות לא נקבעו')).toBeOnTheScreen();
});

describe('a list that did not open', () => {
  test('is not shown as empty, and opens on a retry', async () => {
    const phone = aPhone([aBoat('2027-01-09')]);
    phone.storage.failsToRead = true;
    await openList(phone);
    expect(screen.queryByText('הוסיפו את הרכב הראשון שלכם')).toBeNull();

    phone.storage.failsToRead = false;
    await tap('נסו שוב');
    expect(screen.getByText('חידוש רישיון שיט בעוד יומיים')).toBeOnTheScreen();
  });

  test('asks for an update when a newer version wrote it', async () => {
    const phone = aPhone();
    phone.storage.values.set('betokef.vehicles', '{"version":99}');
    await openList(phone);
    expect(screen.getByText(/עדכנו את האפליקציה/)).toBeOnTheScreen();
  });
});

describe('arriving from outside', () => {
  const boat = aBoat('2027-06-01');
  const showsBoat = () => screen.queryByTestId('deadline-boat_licence') !== null;

  test('a tap on a reminder opens its vehicle from a cold start', async () => {
    const phone = aPhone([boat]);
    phone.reminders.tap({ vehicleId: boat.id });
    await launch(phone);
    expect(showsBoat()).toBe(true);
  });

  test("a widget's link opens its vehicle while the app runs", async () => {
    const phone = await launch(aPhone([boat]));
    act(() => phone.device.openLink(`betokef://vehicle/${boat.id}`));
    await wait();
    expect(showsBoat()).toBe(true);
  });

  test.each([
    ['to a deleted vehicle', `betokef://vehicle/${aBoat('2027-06-01').id}`],
    ['that is malformed', 'betokef://vehicle/%E0%'],
  ])('a link %s lands on My Vehicles', async (_, link) => {
    const phone = aPhone([boat]);
    phone.device.launchLink = link;
    await launch(phone);
    expect(screen.getByRole('button', { name: 'הוספת רכב' })).toBeOnTheScreen();
  });
});
