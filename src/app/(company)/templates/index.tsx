export { TemplateListScreen as default } from '@/features/messaging/template-list-screen';
