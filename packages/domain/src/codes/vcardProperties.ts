// The phone's own TextDecoder knows only UTF-8, and Outlook writes Windows-1252.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { decode } from 'quoted-printable';

/** `parameters` is in capitals. `value` is decoded, but still has its backslash escapes. */
export type VCardProperty = { name: string; parameters: string; value: string };

const PROPERTY = /^(?:[\w-]+\.)?([\w-]+)((?:;(?:"[^"]*"|[^:"])*)?):(.*)$/s;
const QUOTED_PRINTABLE_GOES_ON = /^[^:]*QUOTED-PRINTABLE.*=[ \t]*$/is;

function unfoldLines(text: string): string[] {
  const lines: string[] = [];
  for (const line of text.split(/\r*\n|\r/)) {
    const previous = lines.at(-1) ?? '';
    if (QUOTED_PRINTABLE_GOES_ON.test(previous))
      lines.splice(-1, 1, previous.trimEnd().slice(0, -1) + line);
    else if (/^[ \t]/.test(line)) lines.splice(-1, 1, previous + line.slice(1));
    else if (/^END:VCARD/i.test(line)) break;
    else lines.push(line);
  }
  return lines;
}

function decodeValue(value: string, parameters: string): string {
  if (!parameters.includes('QUOTED-PRINTABLE')) return value;
  const charset = /CHARSET="?([\w-]+)/.exec(parameters)?.[1] ?? 'UTF-8';
  const bytesOf = (run: string) => Uint8Array.from(decode(run), (byte) => byte.charCodeAt(0));
  try {
    return value.replace(/(=[0-9A-F]{2})+/gi, (run) =>
      new TextDecoder(charset, { fatal: true }).decode(bytesOf(run)),
    );
  } catch {
    // Better to leave the field to the print than to fill it with garbled letters.
    return '';
  }
}

/** The properties of the first vCard in the text, of version 2.1, 3.0 or 4.0. */
export function vcardProperties(text: string): VCardProperty[] {
  return unfoldLines(text).flatMap((line) => {
    const [, name, written = '', value = ''] = PROPERTY.exec(line) ?? [];
    if (!name) return [];
    const parameters = written.toUpperCase();
    return [{ name: name.toUpperCase(), parameters, value: decodeValue(value, parameters) }];
  });
}
