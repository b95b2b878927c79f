export { ClaimDetailScreen as default } from '@/features/insurance/claims/claim-detail-screen';
