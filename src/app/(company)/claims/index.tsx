export { ClaimListScreen as default } from '@/features/insurance/claims/claim-list-screen';
