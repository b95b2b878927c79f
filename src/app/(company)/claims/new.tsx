export { ClaimFormScreen as default } from '@/features/insurance/claims/claim-form-screen';
