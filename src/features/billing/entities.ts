import type { InvoiceLineRead, InvoiceLineWrite, InvoiceRead, PaymentRead } from '@/api/generated';
import { addDaysToDate, getZonedDate } from '@/lib/dates';
import { findLocalRecord } from '@/offline/cached-records';
import type { Entity } from '@/offline/entity';
import type { Member } from '@/stores/membership';
import { customerEntity } from '../customers/queries';
import { leadEntity } from '../leads/queries';
import { calculateLineAmount, calculateTotals, type Totals } from './gst';

export const DEFAULT_PAYMENT_TERM_DAYS = 15;

type DraftFields = Omit<InvoiceRead, keyof Totals | 'lines' | 'amountDue'> & { lines: InvoiceLineWrite[] };

function previewLine(line: InvoiceLineWrite): InvoiceLineRead {
  const amounts = {
    qty: String(line.qty),
    rate: String(line.rate),
    discount: String(line.discount ?? 0),
    gstPct: String(line.gstPct),
  };
  return { ...line, ...amounts, amount: calculateLineAmount(line).toFixed(2) };
}

function previewDraft(draft: DraftFields, member: Member): InvoiceRead {
  const { stateCode, roundsTotal } = member.company;
  const totals = calculateTotals(draft.lines, { isIntraState: draft.placeOfSupply === stateCode, roundsTotal });
  const buyer = draft.customerId
    ? findLocalRecord(customerEntity, member, draft.customerId)
    : findLocalRecord(leadEntity, member, draft.leadId ?? '');
  const customerName = buyer?.name ?? draft.customerName;
  return { ...draft, ...totals, customerName, lines: draft.lines.map(previewLine), amountDue: totals.total };
}

export const invoiceEntity: Entity<InvoiceRead> = {
  name: 'invoice',
  operationIds: ['listInvoices', 'getInvoice'],
  // Offline search serves only the invoice list, which must not show quotations.
  listSearchValues: (invoice) => (invoice.kind === 'invoice' ? [invoice.number, invoice.customerName] : []),
  applyMutation(invoice, { mutation, queuedAt }, member) {
    if (mutation.type === 'invoice.create') {
      const { payload } = mutation;
      const date = payload.date ?? getZonedDate(queuedAt, member.company.timeZone);
      const draft: DraftFields = {
        kind: 'invoice',
        ...payload,
        id: mutation.recordId,
        createdAt: queuedAt,
        createdById: member.userId,
        customerName: '',
        status: 'draft',
        date,
        dueDate: payload.dueDate ?? addDaysToDate(date, DEFAULT_PAYMENT_TERM_DAYS),
        placeOfSupply: payload.placeOfSupply ?? member.company.stateCode,
        paid: '0.00',
        credited: '0.00',
        isOpening: false,
      };
      return previewDraft(draft, member);
    }
    // If someone has issued the draft meanwhile, its figures are final and the edit will be refused.
    if (invoice?.status === 'draft' && mutation.type === 'invoice.update')
      return previewDraft({ ...invoice, ...mutation.payload }, member);
    return invoice;
  },
};

export const paymentEntity: Entity<PaymentRead> = {
  name: 'payment',
  operationIds: ['listPayments', 'getPayment'],
  listSearchValues: (payment) => [payment.invoiceNumber, payment.customerName],
  applyMutation(payment, { mutation, queuedAt }, member) {
    if (mutation.type !== 'payment.create') return payment;
    const invoice = findLocalRecord(invoiceEntity, member, mutation.payload.invoiceId);
    return {
      ...mutation.payload,
      id: mutation.recordId,
      createdAt: queuedAt,
      amount: String(mutation.payload.amount),
      tdsAmount: String(mutation.payload.tdsAmount ?? 0),
      invoiceNumber: invoice?.number ?? '',
      customerName: invoice?.customerName ?? '',
    };
  },
};
