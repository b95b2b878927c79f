import type { HomeCard } from '@/api/generated';

/** In their default order. */
export const BUILT_IN_CARD_KEYS = ['figures', 'setup', 'today', 'pipeline', 'tickets', 'totals'] as const;
/** Each pinned report is recomputed whenever Home refreshes. */
export const MAX_PINNED_REPORT_COUNT = 6;

export type BuiltInCardKey = (typeof BUILT_IN_CARD_KEYS)[number];

export function isBuiltInCardKey(key: string): key is BuiltInCardKey {
  return BUILT_IN_CARD_KEYS.some((builtInKey) => builtInKey === key);
}

export function getReportCardKey(report: { id: string }): string {
  return `report:${report.id}`;
}

/** Appends the built-in cards that the stored layout lacks. Given `reports`, it drops the pins of any other report. */
export function resolveCards(storedCards: HomeCard[], reports?: { id: string }[]): HomeCard[] {
  const missingKeys = BUILT_IN_CARD_KEYS.filter((key) => !storedCards.some((card) => card.key === key));
  const cards = [...storedCards, ...missingKeys.map((key) => ({ key, isVisible: true }))];
  if (!reports) return cards;
  const reportKeys = reports.map(getReportCardKey);
  return cards.filter(({ key }) => isBuiltInCardKey(key) || reportKeys.includes(key));
}

export function hasMaxPinnedReports(cards: HomeCard[]): boolean {
  return cards.filter(({ key }) => !isBuiltInCardKey(key)).length >= MAX_PINNED_REPORT_COUNT;
}

/** A new pin goes under Today, where it is seen without pushing the day's work down. */
export function insertPinnedCard(cards: HomeCard[], key: string): HomeCard[] {
  const index = cards.findIndex((card) => card.key === 'today') + 1;
  return [...cards.slice(0, index), { key, isVisible: true }, ...cards.slice(index)];
}

export function showCard(cards: HomeCard[], key: string): HomeCard[] {
  return [...cards.filter((card) => card.key !== key), { key, isVisible: true }];
}

/** A hidden built-in card stays in the layout, because a missing one is shown. A hidden report is unpinned. */
export function hideCard(cards: HomeCard[], key: string): HomeCard[] {
  const otherCards = cards.filter((card) => card.key !== key);
  return isBuiltInCardKey(key) ? [...otherCards, { key, isVisible: false }] : otherCards;
}

export function swapCards(cards: HomeCard[], first: HomeCard, second: HomeCard): HomeCard[] {
  return cards.map((card) => {
    if (card.key === first.key) return second;
    return card.key === second.key ? first : card;
  });
}
