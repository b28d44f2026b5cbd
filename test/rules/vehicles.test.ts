import { urgencyOf } from '../../src/domain/garage/deadline';
import { renewed, setLeadDays } from '../../src/domain/garage/deadlineEdits';
import { applyNews } from '../../src/domain/garage/registryNews';
import { DuplicateVehicleError, saveDraft } from '../../src/domain/garage/vehicleDraft';
import { buildWidgetSnapshot } from '../../src/domain/garage/widgetSnapshot';
import {
  aBoat,
  aListedCar,
  aVehicle,
  CONTEXT,
  draft,
  listing,
  NOW,
  TODAY,
} from '../support/vehicles';

test.each([
  ['2027-01-06', 'overdue'],
  [TODAY, 'soon'],
  ['2027-02-06', 'soon'],
  ['2027-02-07', 'later'],
])('%s is %s', (dueDate, urgency) => {
  expect(urgencyOf(dueDate, TODAY)).toBe(urgency);
});

test('a renewal keeps the anniversary across a leap year', () => {
  expect(renewed({ dueDate: '2027-03-01' }, 12).dueDate).toBe('2028-03-01');
});

describe("the registry's date", () => {
  const afterSync = (vehicle, validUntil) =>
    applyNews(vehicle, { listing: listing(validUntil) }, CONTEXT);

  test.each([
    ['later', '2028-05-30', { testDueDate: '2028-05-30', checkRegistry: false }],
    ['equal', '2027-05-30', { testDueDate: '2027-05-30', checkRegistry: false }],
    ['earlier', '2027-05-29', { testDueDate: '2027-05-30', checkRegistry: true }],
    ['missing', null, { testDueDate: '2027-05-30', checkRegistry: true }],
  ])('when %s (%s) gives %j', (_, date, expected) => {
    expect(afterSync(aListedCar('2027-05-30'), date)).toMatchObject(expected);
  });

  test('clears the flag once it is equal again', () => {
    const flagged = afterSync(aListedCar('2027-05-30'), null);
    expect(afterSync(flagged, '2027-05-30').checkRegistry).toBe(false);
  });

  test("keeps the owner's lead", () => {
    const car = setLeadDays(aListedCar('2027-05-30'), 'test', 30);
    expect(afterSync(car, '2028-05-30').deadlines).toMatchObject([{ leadDays: 30 }]);
  });

  test('replaces a manual date, even a later one', () => {
    const car = aVehicle({ manualDate: '2027-12-01' });
    expect(afterSync(car, '2027-05-30')).toMatchObject({
      testSource: 'registry',
      testDueDate: '2027-05-30',
    });
  });

  test("leaves a machine's manual date alone while it is past", () => {
    const machine = aVehicle({ kind: 'equipment', plate: '482', manualDate: '2027-12-01' });
    expect(afterSync(machine, '2012-04-15')).toMatchObject({
      testSource: 'manual',
      testDueDate: '2027-12-01',
      checkRegistry: false,
    });
  });
});

describe('a new number', () => {
  const car = aVehicle({
    news: { listing: listing('2027-05-30'), recalls: [{ code: '1', description: 'x' }] },
    dates: { service: '2027-03-01' },
  });

  test('drops what came from the old one, and keeps what the owner entered', () => {
    expect(saveDraft([car], car.id, draft({ plate: '1111111' }), CONTEXT)).toMatchObject([
      {
        id: car.id,
        make: null,
        testSource: 'manual',
        testDueDate: null,
        recalls: [],
        deadlines: [{ kind: 'service' }],
      },
    ]);
  });

  test('is refused when another vehicle has it, however it is spelled', () => {
    const sameBoat = draft({ kind: 'boat', plate: 'il 4471' });
    expect(() => saveDraft([car, aBoat(TODAY)], car.id, sameBoat, CONTEXT)).toThrow(
      DuplicateVehicleError,
    );
  });
});

describe('the widget snapshot', () => {
  test('holds the next three deadlines of all vehicles, overdue first', () => {
    const car = aListedCar('2027-01-20', {
      dates: { service: '2027-01-01', compulsory_ins: '2027-09-01' },
    });
    expect(buildWidgetSnapshot([aBoat('2027-01-12'), car], NOW).items).toMatchObject([
      { kind: 'service', daysLeft: -6 },
      { kind: 'boat_licence', daysLeft: 5 },
      { kind: 'test', daysLeft: 13 },
    ]);
  });

  test.each([
    [aListedCar(TODAY, { nickname: 'הלבנה' }), 'הלבנה'],
    [aListedCar(TODAY), 'טויוטה COROLLA'],
    [aVehicle({ manualDate: TODAY }), '76-543-21'],
  ])('names a vehicle by nickname, else model, else number (%#)', (vehicle, name) => {
    expect(buildWidgetSnapshot([vehicle], NOW).items[0].nickname).toBe(name);
  });
});
