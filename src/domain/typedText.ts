// The zero-width joiner is not here, because emoji are built with it.
const INVISIBLE_MARKS = /[\u00ad\u061c\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** One line with single spaces, less the direction marks that chats wrap around pasted text. */
export function tidyText(text: string): string {
  return text.replace(INVISIBLE_MARKS, '').replace(/\s+/g, ' ').trim();
}

/** Tidy text in which the digits of Arabic and full-width keypads are 0–9. */
export function tidyDigits(text: string): string {
  return tidyText(text)
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit)))
    .replace(/[０-９]/g, (digit) => digit.normalize('NFKC'));
}
