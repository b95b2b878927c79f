import { useTranslation } from 'react-i18next';
import { formatExactMoney } from '@/lib/money';
import { Button } from '@/ui/button';
import { useConfirmation } from '@/ui/sheets/use-confirmation';

interface ReversalProps {
  amount: string;
  message: string;
  onReverse: () => Promise<unknown>;
}

export function useReversal({ amount, message, onReverse }: ReversalProps): ReturnType<typeof useConfirmation> {
  const { t } = useTranslation();
  const title = t('billing.reverseTitle', { amount: formatExactMoney(amount) });
  return useConfirmation({ title, message, confirmLabel: t('billing.reverse') }, onReverse);
}

export function ReverseButton({ label, ...props }: ReversalProps & { label: string }) {
  const reversal = useReversal(props);
  return (
    <>
      <Button needsConnection variant="outline" icon="arrow-undo-outline" label={label} onPress={reversal.openSheet} />
      {reversal.sheet}
    </>
  );
}
