export { AutomationDetailScreen as default } from '@/features/automations/automation-detail-screen';
