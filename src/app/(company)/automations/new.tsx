export { AutomationFormScreen as default } from '@/features/automations/form/automation-form-screen';
