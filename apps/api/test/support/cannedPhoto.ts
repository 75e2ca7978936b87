// A canned photo is a blank JPEG with the reader's answer written after its end. So tests that share
// a server script the reader without sharing any state.
import { readFileSync } from 'node:fs';
import path from 'node:path';

const MARKER = 'canned-answer:';

export const BLANK_PHOTO = readFileSync(path.join(__dirname, 'blank.jpg'));
export const BLANK_PHOTO_SIZE = { width: 700, height: 400 };

const photoWith = (answer) =>
  Buffer.concat([BLANK_PHOTO, Buffer.from(MARKER + JSON.stringify(answer))]);

const asRead = (given) => ({
  confidence: 0.95,
  ...(typeof given === 'string' ? { value: given } : given),
});

/** Each value is text, or `{value, confidence}`. `rest` may set `lines`, `source` and `code`. */
export function cannedPhoto({ emails = [], phones = [], websites = [], ...singles }, rest = {}) {
  const fields = {
    ...Object.fromEntries(Object.entries(singles).map(([name, given]) => [name, asRead(given)])),
    emails: emails.map(asRead),
    phones: phones.map((phone) => ({ label: 'work', ...asRead(phone) })),
    websites: websites.map(asRead),
  };
  return photoWith({ reading: { fields, ...rest } });
}

/** `reason` is one of the reader's own, such as "no-text" or "busy". */
export const failingPhoto = (reason) => photoWith({ reason });

export function cannedAnswerIn(photo) {
  const start = photo.indexOf(MARKER);
  return start < 0 ? null : JSON.parse(photo.subarray(start + MARKER.length).toString());
}
