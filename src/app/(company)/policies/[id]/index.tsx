export { PolicyDetailScreen as default } from '@/features/insurance/policy-detail/policy-detail-screen';
