import { parseISO } from 'date-fns';
import { validate as isUuid } from 'uuid';
import { i18n } from '@/i18n';
import { formatDate, formatTime, getZonedDate } from '@/lib/dates';
import type { Member } from '@/stores/membership';
import { findCachedMemberName } from '../team/queries';

/** The catalog sections that name the values of enum fields. The first that has a value is used. */
const VALUE_CATALOGS: Record<string, string[]> = {
  category: ['expenses.categories', 'assets.categories'],
  callOutcome: ['calls.outcomes'],
  channel: ['common.channels'],
  consentChannels: ['common.channels'],
  mode: ['billing.modes'],
  modes: ['companies.modes'],
  placeOfSupply: ['states'],
  role: ['team.roles'],
  source: ['leads.sources'],
  stage: ['leads.stages'],
  stateCode: ['states'],
  premiumFrequency: ['insurance.frequencies'],
  priority: ['tasks.priorities'],
  status: ['assets.statuses', 'claims.statuses', 'tasks.statuses', 'tickets.statuses'],
  type: ['insurance.types'],
};

function formatText(member: Member, field: string, text: string): string {
  const { timeZone } = member.company;
  const catalogKeys = VALUE_CATALOGS[field]?.map((catalog) => `${catalog}.${text}`);
  if (catalogKeys && i18n.exists(catalogKeys)) return i18n.t(catalogKeys, { defaultValue: '' });
  if (isUuid(text)) return findCachedMemberName(member, text) ?? i18n.t('activity.anotherRecord');
  if (Number.isNaN(parseISO(text).getTime())) return text;
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return formatDate(text);
  return /^\d{4}-\d\d-\d\dT/.test(text)
    ? `${formatDate(getZonedDate(text, timeZone))}, ${formatTime(text, timeZone)}`
    : text;
}

/** Formats the old or new value of a logged change, which can be any JSON value. */
export function formatChangedValue(member: Member, field: string, value: unknown): string {
  if (typeof value === 'boolean') return i18n.t(value ? 'common.yes' : 'common.no');
  if (typeof value === 'string' || typeof value === 'number') return formatText(member, field, String(value));
  const items: unknown[] = Array.isArray(value) ? value : Object.values(value ?? {});
  if (items.some((item) => typeof item === 'object')) return i18n.t('activity.itemCount', { count: items.length });
  return items.map((item) => formatChangedValue(member, field, item)).join(', ') || '—';
}
