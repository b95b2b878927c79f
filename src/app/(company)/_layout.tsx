export { CompanyLayout as default } from '@/features/shell/company-layout';

// A screen opened by a deep link goes back to the tabs.
export const unstable_settings = { anchor: '(tabs)' };
