import type { ParseKeys } from 'i18next';
import {
  getPerformanceReport,
  listCommissions,
  listInsurerBalances,
  type AgentPerformance,
  type CommissionRead,
  type InsurerBalance,
} from '@/api/generated';
import { i18n } from '@/i18n';
import { buildWorkbookFile, type Cell, type Worksheet } from '@/lib/spreadsheet';
import { fetchAllPages } from '@/offline/working-set';
import { useServices } from '@/services/device-services';
import { useCompanyPath } from '@/stores/membership';
import { useCommand, type Command } from '@/ui/use-command';

type Columns<Item> = [ParseKeys, (item: Item) => Cell][];

const AGENT_COLUMNS: Columns<AgentPerformance> = [
  ['fields.agentId', (agent) => agent.agentName],
  ['fields.premium', (agent) => ({ money: agent.premium })],
  ['commissions.earned', (agent) => ({ money: agent.earned })],
  ['commissions.views.received', (agent) => ({ money: agent.received })],
  ['commissions.views.outstanding', (agent) => ({ money: agent.outstanding })],
  ['commissions.shortfall', (agent) => ({ money: agent.shortfall })],
  ['commissions.share', (agent) => agent.shareAmount && { money: agent.shareAmount }],
  ['commissions.policiesEnding', (agent) => agent.expiringCount],
  ['insurance.statuses.renewed', (agent) => agent.renewedCount],
];

const COMMISSION_COLUMNS: Columns<CommissionRead> = [
  ['fields.date', ({ date }) => ({ date })],
  ['fields.policyNo', (commission) => commission.policyNo],
  ['fields.customerName', (commission) => commission.customerName],
  ['fields.insurer', (commission) => commission.insurer],
  ['fields.agentId', (commission) => commission.agentName],
  ['fields.premium', (commission) => ({ money: commission.premium })],
  ['commissions.earned', (commission) => ({ money: commission.amount })],
  ['commissions.receivedOn', ({ receivedDate }) => receivedDate && { date: receivedDate }],
  ['commissions.receivedInBank', (commission) => ({ money: commission.receivedAmount })],
  ['fields.tdsAmount', (commission) => ({ money: commission.tdsAmount })],
  ['commissions.shortfall', (commission) => ({ money: commission.shortfall })],
];

const INSURER_COLUMNS: Columns<InsurerBalance> = [
  ['fields.insurer', (balance) => balance.insurer],
  ['commissions.views.outstanding', (balance) => ({ money: balance.outstanding })],
  ['commissions.shortfall', (balance) => ({ money: balance.shortfall })],
];

function buildWorksheet<Item>(nameKey: ParseKeys, columns: Columns<Item>, items: Item[]): Worksheet {
  return {
    name: i18n.t(nameKey),
    rows: [
      columns.map(([headerKey]) => i18n.t(headerKey)),
      ...items.map((item) => columns.map(([, getCell]) => getCell(item))),
    ],
  };
}

/** The command shares a workbook of the month's performance and commissions, and of what insurers owe. */
export function useCommissionExport(month: string): Command {
  const path = useCompanyPath();
  const { files } = useServices();
  return useCommand(async () => {
    const [report, commissions, balances] = await Promise.all([
      getPerformanceReport({ path, query: { month } }),
      fetchAllPages((page) => listCommissions({ path, query: { month, ...page } }), Infinity),
      listInsurerBalances({ path }),
    ]);
    await files.shareContent(
      buildWorkbookFile(`commissions-${month.slice(0, 7)}`, [
        buildWorksheet('commissions.byAgent', AGENT_COLUMNS, report.data.agents),
        buildWorksheet('commissions.title', COMMISSION_COLUMNS, commissions),
        buildWorksheet('commissions.byInsurer', INSURER_COLUMNS, balances.data.items),
      ]),
    );
  });
}
