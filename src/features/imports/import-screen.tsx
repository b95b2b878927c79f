import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '@/ui/screens/screen';
import { useImport } from './queries';
import { ResultScreen } from './result/result-screen';
import { MappingScreen } from './review/mapping-screen';

export function ImportScreen() {
  const { t } = useTranslation();
  const state = useImport();
  if (!state.data) return <FallbackScreen title={t('imports.title')} state={state} />;
  if (state.data.status === 'preview') return <MappingScreen key={state.data.id} record={state.data} />;
  return <ResultScreen record={state.data} />;
}
