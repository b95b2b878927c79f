export { PolicyScanScreen as default } from '@/features/insurance/policy-form/policy-scan-screen';
