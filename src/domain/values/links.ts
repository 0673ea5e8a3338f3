import { isEmailAddress, isPhoneNumber, isWebUrl } from './contactText';

export type LinkType = 'url' | 'phone' | 'email';

function buildPhoneLink(phoneNumber: string): string {
  // A comma makes the dialler pause before an extension.
  const dialString = phoneNumber.replace(/x|ext\.?/i, ',').replace(/[^\d+*#,;]/g, '');
  return `tel:${dialString.replace(/[#;]/g, encodeURIComponent)}`;
}

function buildEmailLink(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}

const LINK_RULES: Record<LinkType, { isValid: (text: string) => boolean; build: (text: string) => string }> =
  {
    // Android matches a scheme case-sensitively.
    url: { isValid: isWebUrl, build: (url) => url.replace(/^https?/i, (scheme) => scheme.toLowerCase()) },
    phone: { isValid: isPhoneNumber, build: buildPhoneLink },
    email: { isValid: isEmailAddress, build: buildEmailLink },
  };

/** Returns the URL that opens `text`, or null when `text` is not valid for `type`. */
export function buildLink(type: LinkType, text: string): string | null {
  const { isValid, build } = LINK_RULES[type];
  return isValid(text) ? build(text) : null;
}
