export { SupportRequestScreen as default } from '@/features/help/support-request-screen';
