const MEGABYTE = 1024 * 1024;

/** Every size that the app's forms and the server both enforce. Texts count characters. */
export const LIMITS = {
  teamName: { min: 2, max: 60 },
  slug: { min: 4, max: 40 },
  signInCodeDigits: 8,
  inviteCodeLength: 8,
  personName: 100,
  shortText: 200,
  email: 254,
  phone: 60,
  website: 500,
  address: 500,
  valuesPerList: 30,
  tagsPerContact: 50,
  photosPerContact: 100,
  lookAlikes: 500,
  customValuesPerContact: 100,
  customValue: 500,
  tagsPerTeam: 5000,
  eventsPerTeam: 2000,
  fieldsPerTeam: 100,
  tagName: 40,
  eventName: 100,
  fieldLabel: 60,
  choicesPerField: 50,
  noteText: 10_000,
  taskTitle: 120,
  badgeCode: 8000,
  voiceNoteSeconds: 180,
  imageBytes: 10 * MEGABYTE,
  imagePixels: 50_000_000,
  audioBytes: 10 * MEGABYTE,
  brochureBytes: 20 * MEGABYTE,
  brochuresPerBooth: 10,
  sectionsPerBooth: 30,
  boothText: 2000,
} as const;

/** How the phone prepares a photo before it is stored or read. */
export const PHOTO = { longSide: 1600, quality: 0.8 } as const;

export const toMegabytes = (bytes: number) => bytes / MEGABYTE;
