export { PolicyListScreen as default } from '@/features/insurance/policy-list-screen';
