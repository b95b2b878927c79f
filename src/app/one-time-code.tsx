export { OneTimeCodeScreen as default } from '@/features/auth/one-time-code-screen';
