export { LeadThreadScreen as default } from '@/features/messaging/thread-screen';
