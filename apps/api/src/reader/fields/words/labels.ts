import type { PhoneLabel } from '@cardhaul/domain';
import { WordList } from '../wordList';

const MOBILE = `
m, c, mobile, mob, mobil, mo, mb, mbl, cell, cel, cellular, cell phone, mobile phone, hp,
handphone, gsm, whatsapp, whats, text, sms, wa, handy, funk, mobiltelefon, natel, portable, port,
móvil, celular, telemóvel, tlm, cellulare, mobiel, kom, komórka, tel kom, cep, cep tel, telm, dđ,
di động, моб, 携帯, 携帯電話, 手机, 手機, 行動, 行動電話, 移动电话, 手提, 휴대폰, 휴대전화,
핸드폰, 모바일`;

const FAX = `
f, fax, fx, facsimile, telefax, efax, faks, télécopie, télécopieur, téléc, факс, ファックス,
ファクス, 传真, 傳真, 팩스`;

const HOME = 'h, r, home, res, resi, residence, privat, privé, domicile, 自宅, 住宅, 자택';

const WORK = `
t, p, o, d, w, tel, tele, telephone, phone, phones, ph, pho, office, off, work, business, bus,
direct, dir, direct line, direct dial, ddi, did, dl, main, desk, landline, board, switchboard,
reception, voice, call, call us, contact, toll free, freephone, hotline, helpline, pbx, pabx, uan,
trunkline, telefon, fon, zentrale, durchwahl, büro, bureau, fixe, standard, teléfono, teléfonos,
tels, telf, tlf, tfno, tfn, oficina, directo, conmutador, telefone, fone, fones, ufficio,
telefoon, direkt, växel, puh, telp, telepon, đt, điện thoại, sđt, тел, 電話, 电话, 直通, 代表,
座机, 总机, 總機, 專線, 热线, 전화, 대표전화, 직통, 사무실`;

const OTHER = 'pager, emergency, after hours, tty, voip';

export const PHONE_LABEL_WORDS: [PhoneLabel, WordList][] = [
  ['mobile', new WordList(MOBILE)],
  ['fax', new WordList(FAX)],
  ['home', new WordList(HOME)],
  ['work', new WordList(WORK)],
  ['other', new WordList(OTHER)],
];

/** One number for both is labelled as a phone. */
export const PHONE_AND_FAX = new WordList(`
tel fax, phone fax, ph fax, fone fax, fon fax, telefon fax, telp fax, t f, 电话传真, 電話傳真`);

export const EXTENSION_WORDS = new WordList(`
x, ext, extn, extension, ex, int, interno, poste, ramal, anexo, dw, app, wew, dahili, local, loc,
内線, 内线, 分機, 分机, 转, 轉, 내선`);

const NUMBER = 'no, nos, nr, n, num, number, numero, 番号, 号码, 號碼, 号, 번호';

/** The "No." of "Mobile No." and "VAT No.". */
export const NUMBER_WORDS = new WordList(NUMBER);

const ONLINE = `
e, email, mail, email id, mail id, courriel, mél, correo, correo electrónico, e posta, e post,
pec, i, web, website, site, url, internet, homepage, home page, visit us, visit us at, sitio web,
site web, メール, 邮箱, 电子邮箱, 电子邮件, 電郵, 信箱, 電子信箱, 网址, 網址, 이메일, 메일,
홈페이지`;

/** Everything that only introduces a phone number, an email or a website. */
export const CONTACT_LABELS = new WordList([MOBILE, FAX, HOME, WORK, OTHER, NUMBER, ONLINE].join());

/** What introduces a tax, licence, bank or chat number, any of which can look like a phone. */
export const IDENTIFIER_LABELS = new WordList(`
vat, vat reg, tax, tax id, tin, ein, gst, gstin, pan no, cin, abn, acn, uen, trn, cr, rc, ntn,
reg, regn, co reg, company no, registration, registered in, licence, license, lic, nmls, dre,
bre, calbre, npi, crd, duns, iban, swift, bic, acct, account no, isbn, id, ust, ust id, ust idnr,
uid, steuernummer, st nr, hrb, blz, konto, siret, siren, rcs, tva, cif, nif, rfc, ruc, rut, nit,
cuit, cédula, céd prof, cnpj, cpf, creci, crea, crm, crmv, oab, p iva, partita iva, iva, cf,
cod fisc, kvk, btw, org nr, cvr, y tunnus, nip, regon, krs, ičo, ič, dič, vkn, vergi, mersis,
npwp, mst, mã số thuế, инн, qq, icq, 統一編號, 統編, 税号, 账号, 登録番号, 許可, 사업자,
사업자등록번호, 등록번호, 계좌`);

/** What introduces a postcode or a box number. */
export const POSTAL_LABELS = new WordList(`
box, po box, pob, postfach, postbus, bp, cs, cep, cp, zip, pin, pin code, postcode, postal code,
plot, 邮编, 郵編, 郵便番号, 우편번호`);

export const SOCIAL_NETWORKS = new WordList(`
facebook, fb, instagram, insta, twitter, linkedin, youtube, tiktok, pinterest, snapchat, xing,
skype, wechat, telegram, kakao, line id, yelp, 微信, 카카오톡`);
