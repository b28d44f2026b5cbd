import { readText, type Cell } from './cells';
import { mendQuoteMarks } from './terms';

/** Spelled without spaces, dots or quote marks. */
const COUNTRIES = `אוסטריה איטליה אנגליה ארגנטינה ארהב בלגיה ברזיל גרמניה דאפריקה דקוריאה הודו הולנד
  הונגריה טורקיה טיוואן טייוואן יפן ישראל מקסיקו מרוקו סין סלובניה סלובקיה ספרד סרביה פולין פורטוגל
  פינלנד צכיה צרפת קוריאה קנדה רומניה רוסיה שבדיה שוודיה תאילנד תורכיה`.split(/\s+/);

/** The column is cut at 14 characters, and some names lose one more. */
const SHORTEST_CUT_NAME = 13;

/** The ministry writes a make with its country, such as `פולקסווגן-ספרד` or `מרצדס בנץ גרמנ`. */
export function readMake(cell: Cell): string | null {
  const name = readText(cell);
  if (name === null) return null;
  const mayBeCut = name.length >= SHORTEST_CUT_NAME;

  for (const { index } of name.matchAll(/[ _-]/g)) {
    if (index > 0 && isCountry(name.slice(index + 1), mayBeCut)) return name.slice(0, index);
  }
  return mendQuoteMarks(name);
}

function isCountry(text: string, mayBeCut: boolean): boolean {
  const letters = text.replace(/[ .'"]/g, '');
  if (mayBeCut && letters.length >= 2) {
    return COUNTRIES.some((country) => country.startsWith(letters));
  }
  return COUNTRIES.includes(letters);
}
