export { EditClaimScreen as default } from '@/features/insurance/claims/claim-form-screen';
