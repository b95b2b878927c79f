import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scanIdCard, type CustomerRead, type IdCardScan } from '@/api/generated';
import { i18n } from '@/i18n';
import { Notice } from '@/ui/notice';
import { CustomerFormScreen } from '../customers/customer-form-screen';
import { DocumentCapture, type CaptureResult } from './document-capture';

const CARD_ASPECT_RATIO = 85.6 / 54;

function toCustomerValues({ name, dob, documentType, idNumber }: IdCardScan): Partial<CustomerRead> {
  return {
    name: name ?? undefined,
    dob,
    note: documentType && `${i18n.t(`scan.documentTypes.${documentType}`)}: ${idNumber}`,
  };
}

export function IdCardScanScreen() {
  const { t } = useTranslation();
  const [result, setResult] = useState<CaptureResult<IdCardScan> | null>(null);
  if (!result) {
    return (
      <DocumentCapture
        deletesFiles
        guide={{ title: t('scan.idCard'), hint: t('scan.idCardHint'), aspectRatio: CARD_ASPECT_RATIO }}
        readFields={async (request) => (await scanIdCard(request)).data}
        onFinish={setResult}
      />
    );
  }
  const { fields, failure } = result;
  if (fields?.documentType || fields?.dob)
    return (
      <CustomerFormScreen initialValues={toCustomerValues(fields)} notice={<Notice text={t('scan.idCardRead')} />} />
    );
  const problem = fields ? t('scan.nothingRead') : failure;
  return <CustomerFormScreen notice={problem ? <Notice tone="warning" text={problem} /> : null} />;
}
