export { NewPasswordScreen as default } from '@/features/auth/new-password-screen';
