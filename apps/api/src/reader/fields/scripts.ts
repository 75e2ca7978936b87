export const EAST_ASIAN_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー]/u;

export const hasEastAsian = (text: string) => EAST_ASIAN_CHARACTER.test(text);

export const shareScript = (first: string, second: string) =>
  hasEastAsian(first) === hasEastAsian(second);

export const hasHangul = (text: string) => /\p{sc=Hangul}/u.test(text);

export const hasDigit = (text: string) => /\d/.test(text);

export const isAllCapitals = (text: string) => /\p{Lu}/u.test(text) && !/[^\P{Ll}ß]/u.test(text);

export const startsWithCapital = (text: string) => /^\P{L}*\p{Lu}/u.test(text);

export const countLetters = (text: string) => text.match(/\p{L}/gu)?.length ?? 0;
