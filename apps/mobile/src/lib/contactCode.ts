import { cardAsContact, toVCard, type CardFields } from '@cardhaul/domain';

// The most that a QR code with medium error correction holds.
const QR_CODE_BYTES = 2331;

/** The text of the QR code that needs no signal. A card too long for one gives its essentials. */
export function contactCode(card: CardFields): string {
  const whole = toVCard(cardAsContact(card));
  if (new TextEncoder().encode(whole).length <= QR_CODE_BYTES) return whole;
  return toVCard(cardAsContact({ ...card, title: null, company: null, website: null }));
}
