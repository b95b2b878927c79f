/** Indian insurers by the short names that agents use. The policy form also takes any other name. */
export const INSURERS = [
  'Acko',
  'Aditya Birla Health',
  'Aditya Birla Sun Life',
  'Ageas Federal Life',
  'Aviva Life',
  'Axis Max Life',
  'Bajaj General',
  'Bajaj Life',
  'Bandhan Life',
  'Bharti AXA Life',
  'Canara HSBC Life',
  'Care Health',
  'Cholamandalam MS',
  'Edelweiss Life',
  'Galaxy Health',
  'Generali Central',
  'Generali Central Life',
  'Go Digit',
  'Go Digit Life',
  'HDFC ERGO',
  'HDFC Life',
  'ICICI Lombard',
  'ICICI Prudential Life',
  'IFFCO Tokio',
  'IndiaFirst Life',
  'IndusInd General',
  'IndusInd Nippon Life',
  'Kotak Life',
  'Liberty General',
  'LIC',
  'Magma General',
  'ManipalCigna',
  'National Insurance',
  'Navi General',
  'New India',
  'Niva Bupa',
  'Oriental Insurance',
  'PNB MetLife',
  'Pramerica Life',
  'Raheja QBE',
  'Reliance General',
  'Royal Sundaram',
  'SBI General',
  'SBI Life',
  'Shriram General',
  'Shriram Life',
  'Star Health',
  'Star Union Dai-ichi Life',
  'Tata AIA Life',
  'Tata AIG',
  'United India',
  'Universal Sompo',
  'Zuno General',
  'Zurich Kotak',
];

function normalizeName(name: string): string {
  return `${name
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .replace(/^the /, '')
    .replace(/^life insurance corporation/, 'lic')} `;
}

/** Returns the listed name for an insurer's legal name, so that its commissions add up under one name. */
export function shortenInsurerName(legalName: string): string {
  // Of two names that match, the longer one is later in the sorted list.
  return INSURERS.findLast((name) => normalizeName(legalName).startsWith(normalizeName(name))) ?? legalName;
}
