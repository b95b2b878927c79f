export { YourNameScreen as default } from '@/features/auth/your-name-screen';
