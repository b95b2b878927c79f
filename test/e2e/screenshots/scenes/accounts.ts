import { generateEmail, signUp } from '../../../support/api-user';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'auth-sign-in', path: '/sign-in', getUser: null },
  { name: 'auth-sign-up-errors', path: '/sign-up', getUser: null, prepare: (app) => app.press('Create account') },
  {
    name: 'auth-code',
    path: '/one-time-code',
    getUser: null,
    async prepare(app) {
      await app.fillFields({ 'Email or mobile number': generateEmail() });
      await app.press('Send code');
      await app.expectText('6-digit code');
    },
  },
  { name: 'auth-workspace', path: '/', getUser: signUp },
  { name: 'auth-state-sheet', path: '/', getUser: signUp, prepare: (app) => app.press('State') },
];
