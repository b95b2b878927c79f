export { LeadSourceScreen as default } from '@/features/lead-sources/lead-source-screen';
