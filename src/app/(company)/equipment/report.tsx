export { EquipmentReportScreen as default } from '@/features/reports/equipment-screen';
