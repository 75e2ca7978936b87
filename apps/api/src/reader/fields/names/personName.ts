export type PersonName = {
  first: string;
  /** Empty when only one name is printed. */
  last: string;
  /** The folded words of the name itself, in printed order. */
  words: string[];
  hasKnownGivenName: boolean;
  hasKnownFamilyName: boolean;
  /** An honorific, a degree or a label such as "Name:" stood beside it. */
  isIntroduced: boolean;
};
