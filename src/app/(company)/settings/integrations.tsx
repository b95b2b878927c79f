export { IntegrationsScreen as default } from '@/features/settings/integrations-screen';
