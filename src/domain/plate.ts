import { z } from 'zod';

import { tidyDigits, tidyText } from './typedText';

/** Equipment is numbered apart from road vehicles, so one number can name one of each. */
export const registrySeriesSchema = z.enum(['road', 'equipment']);
export type RegistrySeries = z.infer<typeof registrySeriesSchema>;
export type Series = RegistrySeries | 'boat';

export const PLATE_LENGTH: Record<Series, { min: number; max: number }> = {
  road: { min: 5, max: 8 },
  equipment: { min: 3, max: 6 },
  boat: { min: 2, max: 20 },
};

const plateProblemSchema = z.enum(['empty', 'notDigits', 'tooShort', 'tooLong']);
export type PlateProblem = z.infer<typeof plateProblemSchema>;
type ParsedPlate = { ok: true; plate: string } | { ok: false; problem: PlateProblem };

const SEPARATORS = /[\s.:·•_\-\u05be\u200d\u2010-\u2015\u2212\ufe58\ufe63\uff0d]/g;

const GROUPING_BY_LENGTH: Record<number, RegExp> = {
  5: /(\d{2})(\d{3})/,
  6: /(\d{3})(\d{3})/,
  7: /(\d{2})(\d{3})(\d{2})/,
  8: /(\d{3})(\d{2})(\d{3})/,
};

export function stripSeparators(text: string): string {
  return tidyDigits(text).replace(SEPARATORS, '');
}

function digitsSchema(series: RegistrySeries) {
  return (
    z
      .string()
      .overwrite(stripSeparators)
      .min(1, 'empty')
      .regex(/^\d+$/, 'notDigits')
      .max(PLATE_LENGTH[series].max, 'tooLong')
      // Padding goes only after the length check, or a phone number would pass for a plate.
      .overwrite((digits) => digits.replace(/^0+/, ''))
      .min(PLATE_LENGTH[series].min, 'tooShort')
  );
}

const PLATE_SCHEMAS = {
  road: digitsSchema('road'),
  equipment: digitsSchema('equipment'),
  boat: z
    .string()
    .overwrite(tidyText)
    .min(1, 'empty')
    .min(PLATE_LENGTH.boat.min, 'tooShort')
    .max(PLATE_LENGTH.boat.max, 'tooLong'),
};

export function parsePlate(text: string, series: Series): ParsedPlate {
  const result = PLATE_SCHEMAS[series].safeParse(text);
  if (result.success) return { ok: true, plate: result.data };
  return { ok: false, problem: plateProblemSchema.parse(result.error.issues[0]?.message) };
}

export function formatPlate(plate: string, series: Series): string {
  const groups = series === 'road' ? GROUPING_BY_LENGTH[plate.length]?.exec(plate) : null;
  return groups ? groups.slice(1).join('-') : plate;
}

/** Text that is not a number stays as it is, so that the user sees what the error is about. */
export function groupAsTyped(text: string, series: RegistrySeries): string {
  const digits = stripSeparators(text);
  return /^\d*$/.test(digits) ? formatPlate(digits, series) : text;
}

/** The series in which a number from the lookup field may be found. */
export function possibleSeries(plate: string): RegistrySeries[] {
  return plate.length <= PLATE_LENGTH.equipment.max ? ['road', 'equipment'] : ['road'];
}
