import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startPreview } from './preview';

test('in Chromium: look up, add, set a date and delete, with no console error', async (context) => {
  const { page, url, stop } = await startPreview();
  context.after(stop);
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));
  // Any faster, and two taps on one spot would count as a double tap.
  const tap = (name) => page.getByRole('button', { name }).click({ delay: 400 });
  const see = (text) => page.getByText(text, { exact: true }).waitFor();

  await page.goto(url);
  await page.getByLabel('מספר רכב').fill('7654321');
  await tap('בדקו');
  await see('68,420 ק״מ');

  await tap('הוספה לרכבים שלי');
  await see('מתעדכן אוטומטית');

  await tap('בתוקף עד: ביטוח חובה');
  await page.locator('input[type=date]').fill('2040-03-01');
  await tap('אישור');
  await see('01/03/2040');

  await tap('מחיקת הרכב');
  await tap(/^מחיקה$/);
  await see('הוסיפו את הרכב הראשון שלכם');

  assert.deepEqual(errors, []);
});
