/** Joins the parts that are present: `Facebook · 90000 00001`. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** Returns a predicate for lower-case text that has every word of `searchText`, or the number that it spells. */
export function createTextMatcher(searchText: string): (lowerCaseText: string) => boolean {
  const query = searchText.trim().toLowerCase();
  const words = query.split(/\s+/);
  const isPhoneFragment = /^[\d+()\s-]+$/.test(query) && /\d{3}/.test(query);
  const phoneFragment = query.replace(/\D/g, '').replace(/^0/, '+91');
  const isIdentifier = !isPhoneFragment && /^[\w ./-]+$/.test(query) && /\d/.test(query);
  const identifierPattern = new RegExp([...query.replace(/[^a-z0-9]/g, '')].join('[ ./_-]*'));
  return (text) =>
    words.every((word) => text.includes(word)) ||
    (isPhoneFragment && text.includes(phoneFragment)) ||
    (isIdentifier && identifierPattern.test(text));
}

/** Formats with Indian grouping: 1,24,800. */
export function formatCount(count: number): string {
  return count.toLocaleString('en-IN');
}

export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
