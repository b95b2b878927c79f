export { RecipientsScreen as default } from '@/features/campaigns/recipients-screen';
