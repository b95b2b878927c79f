import { addDays, format } from 'date-fns';
import type { ApiUser } from './api-user';

function formatDayAhead(dayCount: number, pattern = 'dd/MM/yyyy') {
  return format(addDays(new Date(), dayCount), pattern);
}

/** Four rows import, one is a duplicate and two are refused. Two of the policies are due for a reminder. */
export const POLICY_SHEET = `Kulkarni Associates: renewal register

Sr,Name of Insured,Mobile No.,Policy No,Company,Type,Expiry Dt,Gross Premium,DOB,Broker
1,Sunita Deshpande,9000000005,D104582231,Go Digit,Car,${formatDayAhead(20)},"₹14,219/-",21/03/1984,Asha
2,Harpreet Singh,9000000006,0159/7781,Tata AIG,Motor,${formatDayAhead(12, 'dd-MMM-yy')},"₹9,840/-",,Asha
3,फ़रहान क़ुरैशी,9000000007,P/171/2209,Star Health,Mediclaim,${formatDayAhead(290)},"₹24,500/-",02/11/1979,Asha
4,Meera Iyer,9.00001E+09,3001/4471,Niva Bupa,Health,12/08/2026,"₹18,200/-",,Asha
5,Rohan Mehta,9000000001,OG-26-1904,Bajaj,Motor,31/06/2026,"₹6,120/-",,Asha
6,Harpreet Singh,9000000006,0159/7781,Tata AIG,Motor,${formatDayAhead(12, 'dd-MMM-yy')},"₹9,840/-",,Asha
7,Sahyadri Tools,9000000012,WC/5521,New India,WC,${formatDayAhead(100)},"₹1,25,000/-",,Asha
`;

/** Returns the new import. */
export async function uploadSheet(user: ApiUser, entity: string, fileName: string, content: string | Uint8Array) {
  const boundary = 'sheet-boundary';
  const body = Buffer.concat([
    Buffer.from(`--${boundary}\r\nContent-Disposition: form-data; name="entity"\r\n\r\n${entity}\r\n`),
    Buffer.from(`--${boundary}\r\nContent-Disposition: form-data; name="file"; filename="${fileName}"\r\n\r\n`),
    Buffer.from(content),
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
  const response = await fetch(`${user.apiUrl}/companies/${user.companyId}/imports`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.tokens.accessToken}`,
      'Content-Type': `multipart/form-data; boundary=${boundary}`,
    },
    body,
  });
  if (!response.ok) throw new Error(`POST imports answered status=${response.status}: ${await response.text()}`);
  return response.json();
}
