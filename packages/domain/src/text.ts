// Letters that Unicode does not take apart into a base letter and an accent.
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
};

/** Lower case without accents, for comparing and searching: "Müller" becomes "muller". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđðþıħ]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .normalize('NFC');
}

/** One line with single spaces, without the invisible marks that pasted text carries. */
export function tidyLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The folded words of a text, without punctuation. */
export function wordsOf(text: string): string[] {
  return (
    foldText(text)
      .replace(/['’]/g, '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
export const isStorableText = (text: string) =>
  !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
