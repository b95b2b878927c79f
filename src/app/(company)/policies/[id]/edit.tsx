export { EditPolicyScreen as default } from '@/features/insurance/policy-form/policy-form-screen';
