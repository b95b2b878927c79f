export { ReportListScreen as default } from '@/features/custom-reports/report-list-screen';
