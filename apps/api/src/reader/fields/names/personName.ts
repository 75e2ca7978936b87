export type PersonName = {
  first: string;
  /** Empty when only one name is printed. */
  last: string;
  /** The folded words of the name itself, in printed order. */
  words: string[];
  /** It has a given name, or in East Asian order a family name, that the word lists know. */
  isFamiliar: boolean;
  /** An honorific, a degree or a label such as "Name:" stood beside it. */
  isIntroduced: boolean;
};
