import { fireEvent, screen, within } from '@testing-library/react-native';

import { carRows } from '../../dev/registry/rows';
import { SAMPLE } from '../../dev/registry/sampleVehicles';
import { aPhone, doubleTap, launch, lookUp, part, tap, type, wait } from '../support/app';
import { pullToRefresh } from '../support/pull';
import { aListedCar } from '../support/vehicles';

async function openReport(plate, faults = {}) {
  const phone = await launch();
  phone.ministry.faults = faults;
  await lookUp(plate);
  return phone;
}

test('a car from before 2017 says why its history is not recorded', async () => {
  await openReport(SAMPLE.oldCar);
  expect(part('section-ownership').getByText('לא רשום במאגר')).toBeOnTheScreen();
  expect(screen.getByText(/מ־2017/)).toBeOnTheScreen();
});

test.each([
  ['inactive', 'הרכב לא פעיל'],
  ['cancelled', 'הרכב הורד מהכביש'],
])('a vehicle that is %s gets its banner', async (name, title) => {
  await openReport(SAMPLE[name]);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a motorcycle shows the engine size that sets its fee', async () => {
  await openReport(SAMPLE.motorcycle);
  expect(part('section-details').getByText('689 סמ״ק')).toBeOnTheScreen();
  expect(part('section-fee').getByText('₪357')).toBeOnTheScreen();
});

test('a number that is both a vehicle and a machine asks which', async () => {
  await openReport(SAMPLE.vehicleAndMachine);
  await tap(/LINDE/);
  expect(part('section-details').getByText('מלגזה')).toBeOnTheScreen();
});

describe('when the registry fails', () => {
  test('an emptied table reads as an outage, not as "no such vehicle"', async () => {
    await openReport(SAMPLE.cleanCar, { private: 'emptied' });
    expect(screen.getByText('לא הצלחנו לבדוק את הרכב')).toBeOnTheScreen();
  });

  test('Retry opens the report once the registry is back', async () => {
    const phone = await openReport(SAMPLE.cleanCar, { all: 'forbidden' });
    phone.ministry.faults = {};
    await tap('נסו שוב');
    expect(screen.getByText('68,420 ק״מ')).toBeOnTheScreen();
  });

  test('an emptied recalls table is named as unchecked, not as "no recalls"', async () => {
    await openReport(SAMPLE.cleanCar, { openRecalls: 'emptied' });
    expect(part('section-recalls').getByText('לא הצלחנו לטעון')).toBeOnTheScreen();
    expect(screen.getByText('לא הצלחנו לבדוק: ריקולים פתוחים')).toBeOnTheScreen();
  });

  test('a failed section can be tried again', async () => {
    const phone = await openReport(SAMPLE.cleanCar, { prices: 'serverError' });
    phone.ministry.faults = {};
    await tap(/נסו שוב: מחיר/);
    expect(part('section-price').getByText('₪139,900')).toBeOnTheScreen();
  });

  test('a retry that fails while another table hangs keeps what has loaded', async () => {
    const phone = await openReport(SAMPLE.cleanCar, { prices: 'serverError', models: 'hang' });
    phone.ministry.faults = { all: 'serverError' };
    await tap(/נסו שוב: מחיר/);
    await wait(10_000);
    expect(screen.getByText('68,420 ק״מ')).toBeOnTheScreen();
  });

  test('a hung table leaves a skeleton in its own section only', async () => {
    await openReport(SAMPLE.cleanCar, { prices: 'hang' });
    expect(screen.getAllByRole('progressbar')).toEqual([
      part('section-price').getByRole('progressbar'),
    ]);
  });

  test('a pull that fails keeps the saved report, and says so', async () => {
    const phone = await openReport(SAMPLE.cleanCar);
    phone.ministry.faults.all = 'serverError';
    await pullToRefresh();
    expect(screen.getByText(/המאגר לא זמין/)).toBeOnTheScreen();
    expect(screen.getByText('68,420 ק״מ')).toBeOnTheScreen();
  });
});

describe('a pull', () => {
  const afterNewTest = carRows(SAMPLE.cleanCar, { history: { kilometer_test_aharon: 80_000 } });

  test('refetches a report that is still fresh', async () => {
    const phone = await openReport(SAMPLE.cleanCar);
    phone.ministry.replace(afterNewTest);
    await pullToRefresh();
    expect(screen.getByText('80,000 ק״מ')).toBeOnTheScreen();
  });

  test('keeps showing the chosen machine while its table is slow', async () => {
    const phone = await openReport(SAMPLE.vehicleAndMachine);
    await tap(/LINDE/);
    phone.ministry.faults.equipment = 'hang';
    await pullToRefresh();
    expect(screen.getByText('LINDE H25')).toBeOnTheScreen();
  });

  test('is not undone by a slow older lookup', async () => {
    const phone = await openReport(SAMPLE.cleanCar, { prices: 'hang' });
    phone.ministry.faults = {};
    phone.ministry.replace(afterNewTest);
    await pullToRefresh();
    await wait(10_000);
    expect(screen.getByText('80,000 ק״מ')).toBeOnTheScreen();
  });
});

test('a lookup that was left does not land on the next one', async () => {
  const phone = await launch();
  phone.ministry.delayMs = 4000;
  await lookUp(SAMPLE.troubledCar);
  await tap('חזרה');
  phone.ministry.delayMs = 0;
  await lookUp(SAMPLE.cleanCar);
  await wait(5000);

  expect(screen.getByText('טויוטה COROLLA')).toBeOnTheScreen();
  expect(screen.queryByText(/TUCSON/, { hidden: true })).toBeNull();
});

describe('"Add to my vehicles"', () => {
  test('saves the vehicle with no new request', async () => {
    const phone = await openReport(SAMPLE.cleanCar);
    phone.ministry.requests.length = 0;
    await tap('הוספה לרכבים שלי');
    expect(part('deadline-test').getByText('30/05/2027')).toBeOnTheScreen();
    expect(phone.ministry.requests).toEqual([]);
  });

  test('adds one vehicle on a double tap', async () => {
    const phone = await openReport(SAMPLE.cleanCar);
    await doubleTap('הוספה לרכבים שלי');
    expect(phone.storedVehicles()).toHaveLength(1);
  });

  test('does not announce the recalls that the report just showed', async () => {
    const phone = await openReport(SAMPLE.troubledCar);
    await tap('הוספה לרכבים שלי');
    await pullToRefresh();
    expect(screen.getByText('שני ריקולים פתוחים')).toBeOnTheScreen();
    expect(phone.reminders.shown).toEqual([]);
  });

  test('opens a vehicle that is already tracked', async () => {
    await launch(aPhone([aListedCar('2027-05-30')]));
    await lookUp(SAMPLE.cleanCar);
    await tap('הצגה ברכבים שלי');
    expect(screen.getByTestId('deadline-test')).toBeOnTheScreen();
  });
});

describe("the buyer's aids", () => {
  test('"Worth a look" lists what the record shows', async () => {
    await openReport(SAMPLE.troubledCar);
    expect(screen.getByText('רשום כעת על שם סוחר')).toBeOnTheScreen();
  });

  test('"Worth a look" is absent for a quiet record', async () => {
    await openReport(SAMPLE.cleanCar);
    expect(screen.queryByText('כדאי לשים לב')).toBeNull();
  });

  test("a recall's importer can be called", async () => {
    const phone = await openReport(SAMPLE.troubledCar);
    await tap(/חיוג ליבואן/);
    expect(phone.device.dialled).toEqual(['035550142']);
  });

  test("each of the seller's claims gets its own answer", async () => {
    await openReport(SAMPLE.cleanCar);
    await tap(/מה המוכר אמר/);
    await type('קילומטראז׳ לפי המוכר', '60 000');
    await type('איזו יד, לפי המוכר', '1');
    await tap('השוואה למאגר');
    expect(screen.getByText(/זה 8,420 ק״מ יותר/)).toBeOnTheScreen();
    expect(screen.getByText('אין סתירה למאגר')).toBeOnTheScreen();
  });

  test("the seller's claims are gone once the sheet closes", async () => {
    await openReport(SAMPLE.cleanCar);
    await tap(/מה המוכר אמר/);
    await type('קילומטראז׳ לפי המוכר', '60000');
    await tap('סגירה');
    await tap(/מה המוכר אמר/);
    expect(screen.getByLabelText('קילומטראז׳ לפי המוכר')).toHaveDisplayValue('');
  });
});

describe('Share', () => {
  const hidden = { hidden: true };

  /** The card as it stands while the share sheet is open. */
  async function sharedCard(plate) {
    const phone = await openReport(plate, { prices: 'serverError' });
    phone.sharing.shareAsImage.mockReturnValue(new Promise(() => {}));
    await tap('שיתוף');
    return within(screen.getByTestId('share-card', hidden));
  }

  test('draws the name, plate, every section, the date and the disclaimer', async () => {
    const card = await sharedCard(SAMPLE.troubledCar);
    expect(card.getAllByTestId(/^section-/, hidden)).toHaveLength(8);
    for (const text of ['בתוקף', '876-54-321', /נכון ל־07\/01\/2027/, /בדיקה במכון מורשה/]) {
      expect(card.getByText(text, hidden)).toBeOnTheScreen();
    }
  });

  test('draws no buttons', async () => {
    const card = await sharedCard(SAMPLE.troubledCar);
    expect(card.queryAllByRole('button', hidden)).toEqual([]);
  });

  test('opens one share sheet, however often the card is laid out', async () => {
    const phone = await openReport(SAMPLE.cleanCar);
    await doubleTap('שיתוף');
    fireEvent(screen.getByTestId('share-card', hidden), 'layout');
    fireEvent(screen.getByTestId('share-card', hidden), 'layout');
    await wait();
    expect(phone.sharing.shareAsImage).toHaveBeenCalledTimes(1);
  });

  test('says so when it fails', async () => {
    const phone = await openReport(SAMPLE.cleanCar);
    phone.sharing.shareAsImage.mockRejectedValue(new Error('no space'));
    await tap('שיתוף');
    fireEvent(screen.getByTestId('share-card', hidden), 'layout');
    await wait();
    expect(screen.getByText(/השיתוף לא הצליח/)).toBeOnTheScreen();
  });
});
