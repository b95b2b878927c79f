export { IdCardScanScreen as default } from '@/features/scan/id-card-screen';
