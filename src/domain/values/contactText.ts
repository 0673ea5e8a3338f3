import { extractDigits } from '../text';

const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#]+([/?#]\S*)?$/i;
const BARE_HOST_PATTERN = /^[^\s:/?#@.]+(\.[^\s:/?#@.]+)+(:\d+)?([/?#]\S*)?$/;
const DECIMAL_PATTERN = /^[\d,+-]*\.[\d,]*$/;
const EMAIL_PATTERN = /^[^\s@,;:<>]+@[^\s@,;:<>/?#.]+(\.[^\s@,;:<>/?#.]+)+$/;
const PHONE_PATTERN = /^[+(]*[\d*#][\d\s().\-\u2010-\u2013/*#,;]*((x|ext\.?)\s*\d+)?$/i;
const MIN_PHONE_DIGIT_COUNT = 3;

export function isWebUrl(text: string): boolean {
  return WEB_URL_PATTERN.test(text);
}

/** Prefixes a bare host such as `example.com` with `https://`; returns any other text trimmed. */
export function addMissingScheme(text: string): string {
  const trimmedText = text.trim();
  const isBareHost = BARE_HOST_PATTERN.test(trimmedText) && !DECIMAL_PATTERN.test(trimmedText);
  return isBareHost ? `https://${trimmedText}` : trimmedText;
}

export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(text);
}

export function isPhoneNumber(text: string): boolean {
  return PHONE_PATTERN.test(text) && extractDigits(text).length >= MIN_PHONE_DIGIT_COUNT;
}

/** Contacts apps wrap a copied phone number in invisible direction marks. */
export function removeDirectionMarks(text: string): string {
  return text.replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}
