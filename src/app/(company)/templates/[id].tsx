export { EditTemplateScreen as default } from '@/features/messaging/template-form-screen';
