export { EditReportScreen as default } from '@/features/custom-reports/builder/report-form-screen';
