import { Big } from 'big.js';
import type { PolicyRead, PolicyScan, PolicySuggestions } from '@/api/generated';
import { shortenInsurerName } from '../insurers';
import type { ScanMarks } from './scan-marks';

export interface ScannedPolicy {
  scan: PolicyScan;
  suggestions: PolicySuggestions | undefined;
}

/** The form's values that come from the document. */
function readScannedValues(scan: PolicyScan): Partial<PolicyRead> {
  const gst = scan.premium && scan.totalPremium ? new Big(scan.totalPremium).minus(scan.premium) : null;
  return {
    type: scan.type ?? undefined,
    insurer: scan.insurer ? shortenInsurerName(scan.insurer) : undefined,
    policyNo: scan.policyNo ?? undefined,
    startDate: scan.startDate ?? undefined,
    endDate: scan.endDate ?? undefined,
    premium: scan.premium ?? undefined,
    premiumGst: gst?.gt(0) ? gst.toFixed(2) : undefined,
    // Travel cover is stated in dollars, and the form's amounts are rupees.
    sumInsured: scan.type === 'travel' ? undefined : scan.sumInsured,
    vehicleNo: scan.vehicleNo,
  };
}

export function buildScanMarks(scan: PolicyScan): ScanMarks {
  const isUncertain = (name: string) =>
    scan.lowConfidenceFields.includes(name === 'premiumGst' ? 'totalPremium' : name);
  const filledEntries = Object.entries(readScannedValues(scan)).filter(([, value]) => value);
  const marks: ScanMarks = Object.fromEntries(
    filledEntries.map(([name]) => [name, isUncertain(name) ? 'uncertain' : 'confident']),
  );
  return isUncertain('name') ? { ...marks, customerId: 'uncertain' } : marks;
}

export function buildScanDraft({ scan, suggestions }: ScannedPolicy): Partial<PolicyRead> {
  return {
    ...readScannedValues(scan),
    customerId: suggestions?.customer?.id ?? suggestions?.renewedPolicy?.customerId,
    commissionPct: suggestions?.renewedPolicy?.commissionPct,
    premiumFrequency: scan.type === 'life' ? 'yearly' : null,
  };
}
