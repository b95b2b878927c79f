import { getErrorBody } from '@/api/errors';
import { joinDetails } from '@/lib/text';

export const MAX_SERIAL_LENGTH = 60;

/** Reads a pasted spreadsheet column or a comma-separated list. A serial may contain spaces. */
export function splitList(text: string): string[] {
  return text
    .split(/[\n\t,;]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

export function isSameSerial(serial: string, otherSerial: string): boolean {
  return serial.toLowerCase() === otherSerial.toLowerCase();
}

export function listAssetSearchValues({ serial, model }: { serial: string; model: string }): string[] {
  return [serial, serial.replace(/[ -]/g, ''), model];
}

export function formatAssetName({ serial, model }: { serial: string; model: string }): string {
  return joinDetails(model, serial);
}

/** Returns the `items` that a refusal marks at `<fieldName>.<index>`. */
export function listRefusedItems<Item>(error: unknown, fieldName: string, items: Item[]): Item[] {
  const paths = Object.keys(getErrorBody(error)?.fields ?? {}).map((path) => path.split('.'));
  return items.filter((_, index) => paths.some(([name, indexText]) => name === fieldName && indexText === `${index}`));
}
