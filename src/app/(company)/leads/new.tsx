export { LeadFormScreen as default } from '@/features/leads/lead-form-screen';
