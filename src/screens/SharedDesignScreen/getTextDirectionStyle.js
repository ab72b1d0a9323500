const FIRST_LETTER_PATTERN = /\p{L}/u;
// Hebrew, Arabic, Syriac, Thaana, NKo and their neighbours, with the presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const RIGHT_TO_LEFT_STYLE = { textAlign: 'right', writingDirection: 'rtl' };

/** Aligns a user's text by its first letter. By default, phones align by the app's language. */
export function getTextDirectionStyle(text) {
  const [firstLetter = ''] = FIRST_LETTER_PATTERN.exec(text) ?? [];
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? RIGHT_TO_LEFT_STYLE : null;
}
