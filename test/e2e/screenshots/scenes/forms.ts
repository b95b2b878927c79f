/** The routes that open a form of another scene for a different record. */
import { locateRecord, type Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'form-campaign-duplicate', path: locateRecord('campaigns?q=health', '/campaigns/:id/duplicate') },
  { name: 'form-claim-edit', path: locateRecord('claims', '/claims/:id/edit') },
  { name: 'form-customer-edit', path: locateRecord('customers?q=sunita', '/customers/:id/edit') },
  { name: 'form-expense-edit', path: locateRecord('expenses?q=broadband', '/expenses/:id/edit') },
  { name: 'form-payment-edit', path: locateRecord('payments', '/payments/:id/edit') },
  { name: 'form-policy-edit', path: locateRecord('policies?q=MH12AB1234', '/policies/:id/edit') },
  { name: 'form-project-edit', path: locateRecord('projects', '/projects/:id/edit') },
  { name: 'form-template-new', path: '/templates/new' },
  { name: 'form-ticket-new', path: '/tickets/new' },
];
