import type { Box } from './geometry';

export interface TextLine {
  text: string;
  frame?: Box;
}

export interface PlateReading {
  plate: string;
  /** It has a whole plate's grouping, which a misread digit or a half-seen plate would break. */
  isSure: boolean;
}

/** Groups of digits, parted by the marks that a plate's dots and seal are read as. */
const NUMBER = /\d+(?:[\s\-–—:;.,·•°'"*_=~+]{1,3}\d+)*/g;
const SURE_GROUPINGS = ['2-3-2', '3-2-3'];
/** Old plates, which look like half of a new one, and plates whose separators were not all read. */
const DOUBTFUL_GROUPINGS = ['2-3', '3-3', '5', '6', '7', '8', '2-5', '5-2', '3-5', '5-3'];
const MAX_ROW_HEIGHT_RATIO = 1.4;

/** The licence numbers in the text of one picture. */
export function readPlates(lines: TextLine[]): PlateReading[] {
  const rows = lines.map(({ text }) => text);
  const inOneRow = platesGroupedAs(SURE_GROUPINGS, rows);
  const whole =
    inOneRow.length > 0 ? inOneRow : platesGroupedAs(SURE_GROUPINGS, stackedRows(lines));
  // With two plates in view, only the user knows which is meant.
  if (whole.length > 0) return whole.map((plate) => ({ plate, isSure: whole.length === 1 }));
  return platesGroupedAs(DOUBTFUL_GROUPINGS, rows).map((plate) => ({ plate, isSure: false }));
}

function platesGroupedAs(groupings: string[], texts: string[]): string[] {
  const plates = texts
    .flatMap((text) => text.match(NUMBER) ?? [])
    .map((number) => number.split(/\D+/))
    .filter((groups) => groupings.includes(groups.map((group) => group.length).join('-')))
    .map((groups) => groups.join(''))
    // No plate starts with a zero, and most phone numbers do.
    .filter((plate) => !plate.startsWith('0'));
  return [...new Set(plates)];
}

/** Each pair of lines that could be the two rows of a motorcycle's plate, joined into one. */
function stackedRows(lines: TextLine[]): string[] {
  return lines.flatMap((upper) =>
    lines
      .filter((lower) => upper.frame && lower.frame && isNextRow(upper.frame, lower.frame))
      .map((lower) => `${upper.text} ${lower.text}`)
      // A row with digits left over, such as `24/7`, is other text.
      .filter((text) => text.match(NUMBER)?.length === 1),
  );
}

function isNextRow(upper: Box, lower: Box): boolean {
  const heightRatio = Math.max(upper.height / lower.height, lower.height / upper.height);
  const rowsDown = (lower.top - upper.top) / upper.height;
  const overlaps = lower.left < upper.left + upper.width && upper.left < lower.left + lower.width;
  return heightRatio <= MAX_ROW_HEIGHT_RATIO && rowsDown > 0.5 && rowsDown < 2 && overlaps;
}
