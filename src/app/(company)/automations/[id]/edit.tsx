export { EditAutomationScreen as default } from '@/features/automations/form/automation-form-screen';
