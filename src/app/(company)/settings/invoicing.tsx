export { InvoiceSettingsScreen as default } from '@/features/settings/invoice-settings-screen';
