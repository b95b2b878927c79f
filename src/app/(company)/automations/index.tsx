export { AutomationListScreen as default } from '@/features/automations/automation-list-screen';
