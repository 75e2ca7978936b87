import { wordsOf } from '../text';

const ROLE_WORDS = new Set(
  `accounting accounts accueil admin administracion administration amministrazione anfrage atendimento
  bilgi billing biuro bonjour booking bookings buero business care careers comercial commercial
  commerciale connect contact contacto contacts contactus contato contatti customer customercare
  customerservice einkauf email enquiries enquiry events export exports finance frontdesk general geral
  hallo hello help helpdesk hi hola hr iletisim info information infos inquiries inquiry jobs kanzlei
  kontakt kundenservice mail management marketing media noreply office order orders partners
  partnerships post praxis press procurement purchase purchasing reception reservas reservations sales
  satis secretaria secretariat segreteria sekretariat service services shop store studio support team
  vendas vendite ventas vente ventes verkauf verkoop vertrieb webmaster welcome zentrale`.split(
    /\s+/,
  ),
);

/** A mailbox that colleagues share, such as info@ or sales.emea@, rather than one person's. */
export function isRoleMailbox(email: string, personWords: string[], companyKey: string): boolean {
  const mailbox = email.slice(0, email.lastIndexOf('@'));
  const words = wordsOf(mailbox.replace(/\+.*|\d+/g, ' '));
  if (words.some((word) => personWords.includes(word))) return false;
  const isNamedAfterCompany = companyKey !== '' && words.join('') === companyKey;
  return isNamedAfterCompany || words.some((word) => ROLE_WORDS.has(word));
}
