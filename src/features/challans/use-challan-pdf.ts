import { useTranslation } from 'react-i18next';
import {
  getChallanActionDocument,
  getChallanDocument,
  type ChallanActionRead,
  type ChallanRead,
} from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/device-services';
import { useCompanyPath } from '@/stores/membership';
import { useCommand, type Command } from '@/ui/use-command';
import { storeChallan } from './queries';

/** Shares the PDF of a challan or, with `action`, that action's note. */
export function useChallanPdf(): Command<{ challan: ChallanRead; action?: ChallanActionRead }> {
  const { t } = useTranslation();
  const { sharePdf } = useServices();
  const { companyId } = useCompanyPath();
  return useCommand(async ({ challan, action }) => {
    const fetchHtml = action ? getChallanActionDocument : getChallanDocument;
    const { data: html } = await fetchHtml({ path: { companyId, id: (action ?? challan).id } });
    const title = t(action ? `challans.notes.${action.kind}` : 'records.types.challan');
    await sharePdf({ baseName: `${title} ${challan.number}`, html });
  });
}

/** Returns the function that stores the challan after an action, and offers the action's note. */
export function useActionCompletion(): (challan: ChallanRead) => void {
  const { t } = useTranslation();
  const { companyId } = useCompanyPath();
  const pdf = useChallanPdf();
  return (challan) => {
    storeChallan(companyId, challan);
    const action = challan.actions.at(-1);
    if (action)
      showToast('success', t(`challans.saved.${action.kind}`), {
        label: t('challans.printNote'),
        onPress: () => pdf.run({ challan, action }),
      });
  };
}
