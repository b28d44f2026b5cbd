import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { writeBackup } from '../../src/domain/backup/backupFile';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { PALETTES } from '../../src/theme/colors';
import { aPhone, doubleTap, launch, lookUp, pickOption, restart, tap } from '../support/app';
import { aBoat, NOW } from '../support/vehicles';

async function openSettings(vehicles = []) {
  const phone = await launch(aPhone(vehicles));
  await tap('הגדרות');
  return phone;
}

test('a new reminder hour moves every reminder', async () => {
  const phone = await openSettings([aBoat('2027-04-01')]);
  await pickOption('שעת התזכורת', '18:00');
  expect(phone.reminderTimes()).toEqual(['2027-03-18 18:00', '2027-04-01 18:00']);
});

test('the default lead applies to a deadline added later', async () => {
  const phone = await openSettings();
  await pickOption('ברירת מחדל', 'יום לפני');
  await tap('בדיקה');
  await lookUp('7654321');
  await tap('הוספה לרכבים שלי');
  expect(phone.reminderTimes()).toEqual(['2027-05-29 09:00', '2027-05-30 09:00']);
});

test('the light theme survives a restart', async () => {
  const phone = await openSettings();
  await tap('בהירה');
  await restart(phone);
  expect(screen.getByText('הקלידו או סרקו מספר רכב')).toHaveStyle({ color: PALETTES.light.text });
});

test('clearing the history leaves no trace of a lookup', async () => {
  const phone = await launch();
  await lookUp('7654321');
  await tap('חזרה');
  await tap('הגדרות');
  await tap('ניקוי הבדיקות האחרונות');
  await tap('ניקוי');
  expect([...phone.storage.values].join()).not.toContain('7654321');
});

test('only Android offers to stop the system pausing the app', async () => {
  await openSettings();
  expect(screen.queryAllByText(/מניעת השהיה/)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
});

test('About names the source of the data, and carries the disclaimer', async () => {
  await openSettings();
  await tap('אודות');
  expect(screen.getByText(/data\.gov\.il/)).toBeOnTheScreen();
  expect(screen.getByText(/בדיקה במכון מורשה/)).toBeOnTheScreen();
});

describe('backup', () => {
  const backupOf = (vehicles) => writeBackup(vehicles, DEFAULT_SETTINGS, NOW);
  const boatBackup = backupOf([aBoat('2027-04-01')]);

  async function pickFile(phone, text, sizeBytes = text.length) {
    phone.sharing.pickFile.mockResolvedValue({ sizeBytes, readText: async () => text });
    await tap(/שחזור מגיבוי/);
  }

  test('a shared file brings vehicles, preferences, reminders and widget to a new phone', async () => {
    const oldPhone = await openSettings([aBoat('2027-04-01', { nickname: 'גלית' })]);
    await pickOption('שעת התזכורת', '07:00');
    await tap(/שמירת קובץ גיבוי/);
    const [, text] = oldPhone.sharing.shareJsonFile.mock.lastCall;
    screen.unmount();

    const newPhone = await openSettings();
    await pickFile(newPhone, text);
    await tap('שחזור');
    expect(newPhone.reminderTimes()).toEqual(['2027-03-18 07:00', '2027-04-01 07:00']);
    expect(newPhone.widget.snapshot.items).toMatchObject([{ nickname: 'גלית' }]);
  });

  test('a restore says what it will add before it adds anything', async () => {
    const phone = await openSettings();
    await pickFile(phone, boatBackup);
    expect(screen.getByText('יתווסף רכב אחד:')).toBeOnTheScreen();
    expect(phone.storedVehicles()).toEqual([]);
  });

  test('a double tap restores once', async () => {
    const phone = await openSettings();
    await pickFile(phone, boatBackup);
    await doubleTap('שחזור');
    expect(phone.storedVehicles()).toHaveLength(1);
  });

  test.each([
    ['is another kind of file', '{"name":"x"}', undefined, /זה לא קובץ גיבוי/],
    ['is cut off', boatBackup.slice(0, 300), undefined, /לא שלם/],
    ['is newer', boatBackup.replace('"version": 1', '"version": 2'), undefined, /בגרסה חדשה יותר/],
    ['is over 5 MB', boatBackup, 6_000_000, /גדול מ־5/],
    [
      'would not fit in storage',
      backupOf([aBoat('2027-04-01', { nickname: 'א'.repeat(1_000_000) })]),
      undefined,
      /גדולה ממה שהטלפון/,
    ],
  ])(
    'a file that %s changes nothing, and the cause is named',
    async (_, text, sizeBytes, message) => {
      const phone = await openSettings();
      await pickFile(phone, text, sizeBytes);
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(phone.storedVehicles()).toEqual([]);
    },
  );
});
