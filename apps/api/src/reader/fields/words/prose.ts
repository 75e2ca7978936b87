import { WordList } from '../wordList';

/** Small words that link the parts of a title or of a company's name. */
export const LINKING_WORDS = new WordList(`
and, of, for, the, in, at, to, und, für, der, des, et, de, du, la, d, y, del, en, e, da, do, di,
della, per, voor, van, och, og, i, ve, dan`);

/** Words of slogans, offers and instructions, which names and titles do not use. */
export const SLOGAN_WORDS = new WordList(`
we, our, your, you, yours, call us, contact us, find us, like us, my, is, are, its, that, with,
from, where, when, what, how, all, every, since, established, estd, not, just, more, than,
better, please, thank, thanks, welcome, follow, visit, scan, get, let, lets, make, makes, making,
bringing, creating, delivering, connecting, empowering, helping, serving, providing,
specializing, specialising, specialists in, specialist in, dealers in, dealer in, deals in, mfrs,
mfg of, manufacturers of, manufacturer of, exporters of, suppliers of, stockist, stockists,
wholesale, insured, bonded, owned, residential commercial, tagline, slogan, available, free,
appointment, appointments, wir, ihr, ihre, ihnen, seit, mit, nach, votre, vos, nous, notre,
depuis, pour, sur, nuestro, nuestra, desde, para, todo, todos, sua, seu, você, nosso, em geral,
vostro, tuo, uw, jouw, sinds, twój, dla, için, namah, namaha`);

export const WEEKDAYS = new WordList(`
monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, tues, wed, thu, thur,
thurs, fri, sat, sun, daily, weekdays, hours, hrs, open, closed, timing, timings, montag,
freitag, samstag, mo fr, mo do, uhr, *zeiten, lundi, vendredi, samedi, lunes, viernes, sábado,
horario, segunda, sexta, seg, lun, orari, pon, pn pt, sob, 営業時間, 定休日, 营业时间, 영업시간`);

export const MONTHS = new WordList(
  ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'sv', 'pl', 'tr'].flatMap(monthNamesIn).join(),
);

function monthNamesIn(language: string): string[] {
  return (['long', 'short'] as const).flatMap((length) => {
    const names = new Intl.DateTimeFormat(language, { month: length });
    return Array.from({ length: 12 }, (_, month) => names.format(new Date(2000, month, 15)));
  });
}

/** Stamps of scanner apps, phone cameras, printers and picture libraries. */
export const WATERMARKS = new WordList(`
scanned by, scanned with, camscanner, adobe scan, genius scan, tapscanner, shot on, quad camera,
dual camera, triple camera, vistaprint, shutterstock, dreamstime, istock, alamy, depositphotos,
freepik, getty images, recycled paper, 扫描全能王`);
