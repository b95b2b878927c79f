// prettier-ignore
export const STATE_CODES = [
  '01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12', '13', '14', '15', '16', '17', '18', '19',
  '20', '21', '22', '23', '24', '26', '27', '29', '30', '31', '32', '33', '34', '35', '36', '37', '38', '97',
] as const;

type StateCode = (typeof STATE_CODES)[number];

const UTGST_STATE_CODES = ['04', '26', '31', '35', '38', '97'];
const GSTIN_PATTERN = /^\d{2}[A-Z]{4}[A-Z0-9]\d{4}[A-Z][1-9A-Z][ZDC][0-9A-Z]$/;
const RADIX = 36;

export function isStateCode(code: string): code is StateCode {
  return STATE_CODES.some((stateCode) => stateCode === code);
}

/** Union territories without a legislature levy UTGST in place of SGST. */
export function leviesUtgst(stateCode: string): boolean {
  return UTGST_STATE_CODES.includes(stateCode);
}

/** Luhn mod 36. */
function hasValidCheckCharacter(gstin: string): boolean {
  const checksum = [...gstin].reduce((sum, character, index) => {
    const product = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2);
    return sum + Math.floor(product / RADIX) + (product % RADIX);
  }, 0);
  return checksum % RADIX === 0;
}

/** Returns the GSTIN in upper case, or null if it is not valid. */
export function normalizeGstin(text: string): string | null {
  const gstin = text.trim().toUpperCase();
  return GSTIN_PATTERN.test(gstin) && isStateCode(gstin.slice(0, 2)) && hasValidCheckCharacter(gstin) ? gstin : null;
}
