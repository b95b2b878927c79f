export { ExportListScreen as default } from '@/features/exports/export-list-screen';
