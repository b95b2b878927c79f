export { LeadListScreen as default } from '@/features/leads/lead-list-screen';
