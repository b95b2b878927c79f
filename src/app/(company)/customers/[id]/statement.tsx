export { StatementScreen as default } from '@/features/reports/collection-screens';
