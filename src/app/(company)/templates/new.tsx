export { TemplateFormScreen as default } from '@/features/messaging/template-form-screen';
