import { foldForSearch } from '../text';

const HINT_PATTERNS = {
  secret:
    /\b(pass ?(words?|wort|phrase|code)|passwd|pwd|pw|kennwort|mot de passe|contrasena|pin|puk|cvv2?|cvc2?|(card|cc) ?(number|num|no|nr)|kartennummer|(security|recovery|backup) codes?|t?otp|otp ?auth|2fa|mfa|one time|secret|(api|private) key)\b|^(pass|credit card|debit card)$/,
  // A column about a secret, such as "Password changed", is not one.
  secretMetadata: /\b(changed|modified|updated|expires|expiry|strength|date)\b/,
  rating: /\b(rating|stars?|bewertung|sterne)\b/,
  phone: /\b((tele|cell)?phones?|tel|telefon\w*|mobile?|cell|fax|handy|pager|whatsapp)\b/,
  url: /\b(url|uri|web ?site|web|link|homepage)\b/,
  /** Digits that are a name rather than an amount. */
  code: /\b(zip|zipcode|postal|post ?code|plz|isbn\d*|ean|upc|barcode|sku|iban|serial|account (number|no))\b/,
  quantity: /\b(count|qty|quantity|copies|amount|total|price|number|anzahl|menge)\b/,
  /** A number that makes no useful graph. */
  ordinal: /\b(id|no|nr|index|year)\b|^$/,
  title: /^(name|title|full name|display name|titel|nom|titre|nombre|titulo)$/,
  qualifiedTitle: /^(first|given|item|product|book|movie|film|task|account) (name|title)$/,
};

export type HeaderHint = keyof typeof HINT_PATTERNS;

const MAX_HINTED_HEADER_LENGTH = 200;

/** True when the words of `header` suggest `hint`. `login_password` and `loginPassword` are two words each. */
export function hasHeaderHint(header: string, hint: HeaderHint): boolean {
  const spacedHeader = header.slice(0, MAX_HINTED_HEADER_LENGTH).replace(/([a-z])([A-Z\d])/g, '$1 $2');
  const words = foldForSearch(spacedHeader)
    .replace(/[ -/:-@[-`{-~\s]+/g, ' ')
    .trim();
  return HINT_PATTERNS[hint].test(words);
}

export function isSecretHeader(header: string): boolean {
  return hasHeaderHint(header, 'secret') && !hasHeaderHint(header, 'secretMetadata');
}
