import type { Big } from 'big.js';
import { useState } from 'react';
import { formatDecimal, parseDecimal } from '@/lib/money';

/** Returns the change handlers that keep the amount at `grossAmount` less the TDS, until the user types an amount. */
export function useTdsDeduction(
  grossAmount: Big,
  setAmount: (text: string) => void,
): { onAmountChange: () => void; onTdsChange: (text: string) => void } {
  const [isAmountTyped, setIsAmountTyped] = useState(false);

  function deductTds(text: string) {
    const netAmount = grossAmount.minus(parseDecimal(text, 2) ?? 0);
    if (!isAmountTyped && netAmount.gte(0)) setAmount(formatDecimal(netAmount));
  }

  return { onAmountChange: () => setIsAmountTyped(true), onTdsChange: deductTds };
}
