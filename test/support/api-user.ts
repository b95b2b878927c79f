import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse';
export const MAHARASHTRA_GSTIN = '27AAKFK4821M1ZY';
export const SERVICE_LINE = { desc: 'Service', qty: '1', rate: '1000', gstPct: '18' };

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export async function requestJson(method: string, url: string, body?: unknown, accessToken?: string) {
  const headers = {
    'Content-Type': 'application/json',
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
  const response = await fetch(url, { method, headers, body: body === undefined ? undefined : JSON.stringify(body) });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url}: status=${response.status} body=${text}`);
  return text ? JSON.parse(text) : null;
}

/** A user's direct access to the API, for a test's set-up and checks. A path without a leading slash is under their company. */
export class ApiUser {
  companyId = '';

  constructor(
    readonly apiUrl: string,
    readonly email: string,
    readonly tokens: { userId: string; accessToken: string; refreshToken: string },
  ) {}

  request(method: string, path: string, body?: unknown) {
    const absolutePath = path.startsWith('/') ? path : `/companies/${this.companyId}/${path}`.replace(/\/$/, '');
    return requestJson(method, this.apiUrl + absolutePath, body, this.tokens.accessToken);
  }

  get(path: string) {
    return this.request('GET', path);
  }

  post(path: string, body: unknown = {}) {
    return this.request('POST', path, body);
  }

  async listItems(path: string) {
    return (await this.get(path)).items;
  }

  async findId(path: string): Promise<string> {
    return (await this.listItems(path))[0].id;
  }

  /** Issues an invoice of ₹1,180 to a new customer. */
  async issueInvoice() {
    const customer = await this.post('customers', { name: 'Sunita Deshpande', phone: '9000000005' });
    const draft = await this.post('invoices', { customerId: customer.id, lines: [SERVICE_LINE] });
    return this.post(`invoices/${draft.id}/issue`);
  }
}

async function openSession(
  apiUrl: string,
  route: string,
  credentials: { email: string; password: string; name?: string },
) {
  const { user, accessToken, refreshToken } = await requestJson('POST', apiUrl + route, credentials);
  return new ApiUser(apiUrl, credentials.email, { userId: user.id, accessToken, refreshToken });
}

export function signUp(name = 'Asha Kulkarni', apiUrl = process.env.REAL_API_URL!) {
  return openSession(apiUrl, '/auth/signup', { name, email: generateEmail(), password: PASSWORD });
}

/** Returns the admin of a new company in state 27. */
export async function createCompany(fields = {}, apiUrl = process.env.REAL_API_URL!) {
  const admin = await signUp('Asha Kulkarni', apiUrl);
  const details = {
    name: 'Kulkarni Associates',
    stateCode: '27',
    gstin: MAHARASHTRA_GSTIN,
    modes: ['sales'],
    ...fields,
  };
  admin.companyId = (await admin.post('/workspaces', details)).company.id;
  return admin;
}

export async function addMember(admin: ApiUser, role: string, name = 'Vikram Joshi') {
  const member = await signUp(name);
  const { code } = await admin.post('invitations', { role });
  member.companyId = (await member.post('/invitations/accept', { code })).companyId;
  return member;
}

/** The demo company is shared by concurrent tests, so they must only read it. */
export async function signInToDemo(role = 'admin') {
  const user = await openSession(process.env.REAL_API_URL!, '/auth/login', {
    email: `${role}@example.com`,
    password: 'triveni-demo',
  });
  user.companyId = (await user.get('/me')).memberships[0].companyId;
  return user;
}
