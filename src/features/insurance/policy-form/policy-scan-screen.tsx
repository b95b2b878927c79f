import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPolicySuggestions, scanPolicy } from '@/api/generated';
import { useCompanyPath } from '@/stores/membership';
import { DocumentCapture, type CaptureResult, type ScanRequest } from '../../scan/document-capture';
import { PolicyFormScreen } from './policy-form-screen';
import { buildScanDraft, buildScanMarks, type ScannedPolicy } from './scan-draft';

const A4_ASPECT_RATIO = 210 / 297;

async function readPolicy(companyId: string, request: ScanRequest): Promise<ScannedPolicy> {
  const { data: scan } = await scanPolicy(request);
  const query = { customerName: scan.name, type: scan.type, vehicleNo: scan.vehicleNo, startDate: scan.startDate };
  // What was read is still worth showing if the suggestions fail.
  const response = await getPolicySuggestions({ path: { companyId }, query, signal: request.signal }).catch(
    () => undefined,
  );
  return { scan, suggestions: response?.data };
}

export function PolicyScanScreen() {
  const { t } = useTranslation();
  const { companyId } = useCompanyPath();
  const [result, setResult] = useState<CaptureResult<ScannedPolicy> | null>(null);
  if (!result) {
    return (
      <DocumentCapture
        guide={{ title: t('insurance.scan'), hint: t('insurance.scanHint'), aspectRatio: A4_ASPECT_RATIO }}
        readFields={(request) => readPolicy(companyId, request)}
        onFinish={setResult}
      />
    );
  }

  const { file, fields, failure } = result;
  const marks = fields ? buildScanMarks(fields.scan) : {};
  const onRetake = () => setResult(null);
  if (!file || !fields || Object.keys(marks).length === 0) {
    const problem = fields ? t('scan.nothingRead') : failure;
    return <PolicyFormScreen title={t('insurance.new')} review={file && { file, marks, problem, onRetake }} />;
  }
  return (
    <PolicyFormScreen
      title={t('insurance.checkDetails')}
      subtitle={t(file.type.startsWith('image/') ? 'insurance.readFromPhoto' : 'insurance.readFromFile')}
      draft={buildScanDraft(fields)}
      review={{ file, marks, holderName: fields.scan.name ?? undefined, onRetake }}
    />
  );
}
