function listFieldLines(name: string, value: unknown): string[] {
  if (value === null || value === '') return [];
  if (Array.isArray(value)) return value.flatMap((item) => listFieldLines(name, item));
  if (typeof value === 'object') return Object.entries(value).flatMap((entry) => listFieldLines(...entry));
  return name ? [`${name}: ${String(value)}`] : [];
}

/** One line per filled field of a JSON payload. Any other payload is returned as it is. */
export function formatPayload(payload: string): string {
  try {
    return listFieldLines('', JSON.parse(payload)).join('\n') || payload;
  } catch {
    return payload;
  }
}
