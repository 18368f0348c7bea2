const APP_QR_PREFIX = 'app:';
// Ten characters, without the look-alikes 0, O, 1, I and L.
const BADGE_CODE_PATTERN = /^[2-9A-HJKMNP-Z]{10}$/;

/** Returns the text of the QR code that the app shows for `badgeCode`. */
export function createAppQrText(badgeCode) {
  return APP_QR_PREFIX + badgeCode;
}

function parseBadgeCode(text, source) {
  const code = text.replace(/[\s-]/g, '').toUpperCase();
  return BADGE_CODE_PATTERN.test(code) ? { code, source } : null;
}

/** Returns `{code, source}` for the text of a QR code, or null if it is no badge. */
export function parseScannedBadge(text) {
  return text.startsWith(APP_QR_PREFIX)
    ? parseBadgeCode(text.slice(APP_QR_PREFIX.length), 'app_qr')
    : parseBadgeCode(text, 'badge');
}

/** Returns `{code, source}` for a code typed in any case and grouping, or null. */
export function parseTypedBadge(text) {
  return parseBadgeCode(text, 'manual');
}
