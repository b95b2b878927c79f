export { CustomerThreadScreen as default } from '@/features/messaging/thread-screen';
