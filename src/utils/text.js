const HONORIFICS = /^((dr|prof|mr|mrs|ms|mx)\.?\s+)+/i;

function getNameParts(name) {
  return name.trim().replace(HONORIFICS, '').split(/\s+/);
}

export function getFirstName(name) {
  return getNameParts(name)[0];
}

export function getInitials(name) {
  const parts = getNameParts(name);
  const namedParts = parts.length > 1 ? [parts[0], parts.at(-1)] : parts;
  return namedParts
    .map(part => [...part][0])
    .join('')
    .toUpperCase();
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Lower-cases `text` and strips its accents, for searching. */
export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether every word of `searchText` occurs in one of `values`. */
export function matchesSearch(searchText, values) {
  const content = normalizeText(values.join(' '));
  return normalizeText(searchText)
    .split(/\s+/)
    .every(word => content.includes(word));
}

/** Formats a badge code as two groups of five characters. */
export function formatBadgeCode(code) {
  return `${code.slice(0, 5)} ${code.slice(5)}`.trim();
}
