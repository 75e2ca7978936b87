import { encode } from 'iconv-lite';
import { ConverterFactory } from 'opencc-js/core';
import traditionalToJapanese from 'opencc-js/dict/JPShinjitaiCharactersRev';
import simplifiedToTraditional from 'opencc-js/dict/STCharacters';

/**
 * The recogniser tends to write a character in its Simplified Chinese form. One that the card's
 * language does not have at all, going by that language's character set, is put into its own form.
 */
function respeller(characterSet: string, dictionaries: string[]) {
  const convert = ConverterFactory(...dictionaries.map((dictionary) => [dictionary]));
  return (character: string) =>
    encode(character, characterSet).toString() === '?' ? convert(character) : character;
}

export const inJapaneseForm = respeller('shift_jis', [
  simplifiedToTraditional,
  traditionalToJapanese,
]);
export const inTraditionalForm = respeller('cp950', [simplifiedToTraditional]);
