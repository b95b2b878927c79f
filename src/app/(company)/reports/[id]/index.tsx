export { ReportDetailScreen as default } from '@/features/custom-reports/report-detail-screen';
