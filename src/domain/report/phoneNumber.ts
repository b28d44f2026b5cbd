const STAR_NUMBER = /^\*(\d{4})$|^(\d{4})\*$/;
const FULL_NUMBER = /^(0[2-489]\d{7}|0[57]\d{8}|1(700|800|801|599)\d{6})$/;

/** The first whole Israeli number in free text such as `03-5550142/3, 5550*`. */
export function firstPhoneNumber(text: string): string | null {
  // A space may part two numbers or the groups of one, so both readings are tried.
  const candidates = [...text.split(/[^\d* -]/), ...text.split(/[^\d*-]/)];
  for (const candidate of candidates) {
    const compact = candidate.replace(/[ -]/g, '');
    // Typed in a right-to-left field, the star often lands after its digits.
    if (STAR_NUMBER.test(compact)) return `*${compact.replace('*', '')}`;
    if (FULL_NUMBER.test(compact)) return compact;
  }
  return null;
}
