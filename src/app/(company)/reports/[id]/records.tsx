export { GroupRecordsScreen as default } from '@/features/custom-reports/group-records-screen';
