export { EditLeadSourceScreen as default } from '@/features/lead-sources/lead-source-form-screen';
