import type { ParseKeys } from 'i18next';
import type { Permission } from '@/api/generated';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

interface SettingsLink {
  titleKey: ParseKeys;
  hintKey: ParseKeys;
  icon: IconName;
  tone: Tone;
  path: string;
  permission?: Permission;
}

export const SETTINGS_LINKS: SettingsLink[] = [
  {
    titleKey: 'settings.businessProfile',
    hintKey: 'settings.businessProfileHint',
    icon: 'business',
    tone: 'info',
    path: '/settings/business',
    permission: 'company_manage',
  },
  {
    titleKey: 'settings.invoicing',
    hintKey: 'settings.invoicingHint',
    icon: 'receipt',
    tone: 'success',
    path: '/settings/invoicing',
    permission: 'company_manage',
  },
  {
    titleKey: 'team.title',
    hintKey: 'team.hint',
    icon: 'people',
    tone: 'rental',
    path: '/settings/team',
    permission: 'company_manage',
  },
  {
    titleKey: 'customFields.title',
    hintKey: 'customFields.hint',
    icon: 'options',
    tone: 'insurance',
    path: '/settings/custom-fields',
    permission: 'company_manage',
  },
  {
    titleKey: 'settings.integrations',
    hintKey: 'settings.integrationsHint',
    icon: 'git-network',
    tone: 'success',
    path: '/settings/integrations',
    permission: 'company_manage',
  },
  {
    titleKey: 'messaging.templates',
    hintKey: 'messaging.templatesHint',
    icon: 'flash',
    tone: 'info',
    path: '/templates',
    permission: 'template_manage',
  },
  {
    titleKey: 'notifications.title',
    hintKey: 'notifications.preferencesHint',
    icon: 'notifications',
    tone: 'insurance',
    path: '/settings/notifications',
  },
  {
    titleKey: 'activity.auditLog',
    hintKey: 'activity.auditHint',
    icon: 'time',
    tone: 'warning',
    path: '/settings/audit-log',
    permission: 'company_manage',
  },
  {
    titleKey: 'trash.title',
    hintKey: 'trash.subtitle',
    icon: 'trash',
    tone: 'danger',
    path: '/settings/trash',
    permission: 'record_delete_own',
  },
];
