import type { CaptureKind, LeadSourceRead } from '@/api/generated';
import { i18n } from '@/i18n';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

export const KIND_STYLES: Record<CaptureKind, { icon: IconName; tone: Tone }> = {
  indiamart: { icon: 'storefront', tone: 'danger' },
  justdial: { icon: 'call', tone: 'warning' },
  meta: { icon: 'logo-facebook', tone: 'info' },
  webhook: { icon: 'code-slash', tone: 'insurance' },
  web_form: { icon: 'reader', tone: 'success' },
};

export function needsCredentials({ kind, hasAppSecret, hasPageToken }: LeadSourceRead): boolean {
  return kind === 'meta' && !(hasAppSecret && hasPageToken);
}

export function describeSourceStatus(source: LeadSourceRead): { label: string; tone: Tone } {
  if (!source.enabled) return { label: i18n.t('leadSources.statuses.paused'), tone: 'muted' };
  if (needsCredentials(source)) return { label: i18n.t('leadSources.statuses.incomplete'), tone: 'warning' };
  if (!source.lastDeliveryAt) return { label: i18n.t('leadSources.statuses.waiting'), tone: 'info' };
  if (source.lastErrorAt === source.lastDeliveryAt)
    return { label: i18n.t('leadSources.statuses.failing'), tone: 'danger' };
  return { label: i18n.t('leadSources.statuses.working'), tone: 'success' };
}
