import { expect } from '@playwright/test';
import { createCompany, generateEmail, requestJson, signUp } from '../../../support/api-user';
import type { AppPage } from '../../support/app-page';
import { pressInOrder, type Scene } from '../scene';

async function requestCode(app: AppPage, email: string) {
  await app.fillFields({ 'Email or mobile number': email });
  await app.press('Send code');
  await app.expectText('6-digit code');
}

async function signInWithCode(app: AppPage, email: string) {
  await requestCode(app, email);
  const listMessages = () => requestJson('GET', `${process.env.REAL_API_URL}/dev/messages?to=${email}`);
  await expect.poll(listMessages).toHaveLength(1);
  const [message] = await listMessages();
  await app.fillFields({ '6-digit code': message.body.match(/\d{6}/)[0] });
  await app.press('Verify');
  await app.expectNoText('6-digit code');
}

async function createInvitationPath() {
  const { code } = await (await createCompany()).post('invitations', { role: 'agent' });
  return `/join?code=${code}`;
}

export const scenes: Scene[] = [
  { name: 'auth-sign-in', path: '/sign-in', getUser: null },
  { name: 'auth-sign-up-errors', path: '/sign-up', getUser: null, prepare: pressInOrder('Create account') },
  { name: 'auth-code', path: '/one-time-code', getUser: null, prepare: (app) => requestCode(app, generateEmail()) },
  { name: 'auth-name', path: '/one-time-code', getUser: null, prepare: (app) => signInWithCode(app, generateEmail()) },
  {
    name: 'auth-new-password',
    path: '/one-time-code',
    getUser: null,
    prepare: async (app) => signInWithCode(app, (await signUp()).email),
  },
  { name: 'auth-invitation', path: createInvitationPath, getUser: signUp },
  { name: 'auth-workspace', path: '/', getUser: signUp },
  { name: 'auth-state-sheet', path: '/', getUser: signUp, prepare: pressInOrder('State') },
];
