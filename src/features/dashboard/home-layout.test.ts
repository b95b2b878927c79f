import type { HomeCard } from '@/api/generated';
import { hideCard, insertPinnedCard, resolveCards } from './home-layout';

const PINNED_CARDS = insertPinnedCard(resolveCards([]), 'report:a');

function listVisibleKeys(cards: HomeCard[]) {
  return cards.filter((card) => card.isVisible).map((card) => card.key);
}

test('a card that the stored layout lacks is appended', () => {
  const storedCards = [
    { key: 'totals', isVisible: true },
    { key: 'setup', isVisible: false },
  ];

  expect(listVisibleKeys(resolveCards(storedCards))).toEqual(['totals', 'figures', 'today', 'pipeline', 'tickets']);
});

test('a new pin follows Today', () => {
  expect(listVisibleKeys(PINNED_CARDS).slice(2, 4)).toEqual(['today', 'report:a']);
});

test('the pin of a deleted report is dropped', () => {
  expect(listVisibleKeys(resolveCards(PINNED_CARDS, [{ id: 'b' }]))).not.toContain('report:a');
});

test('hiding a report unpins it', () => {
  expect(hideCard(PINNED_CARDS, 'report:a').map((card) => card.key)).not.toContain('report:a');
});
