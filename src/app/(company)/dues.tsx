export { DuesScreen as default } from '@/features/reports/collection-screens';
