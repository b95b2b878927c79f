import { createCompany, type ApiUser } from '../../../support/api-user';
import { pressInOrder, type Scene } from '../scene';

function locateRule(trigger: string, suffix = '') {
  return async (user: ApiUser) => {
    const rules: { id: string; trigger: string }[] = await user.listItems('automations');
    return `/automations/${rules.find((rule) => rule.trigger === trigger)!.id}${suffix}`;
  };
}

export const scenes: Scene[] = [
  { name: 'automation-list', path: '/automations', hasDataStates: true },
  { name: 'automation-recipes', path: '/automations', getUser: () => createCompany({ modes: ['sales', 'rental'] }) },
  { name: 'automation-log', path: locateRule('ticket_created') },
  { name: 'automation-menu', path: locateRule('ticket_created'), prepare: pressInOrder('More actions') },
  { name: 'automation-new', path: '/automations/new' },
  { name: 'automation-edit', path: locateRule('ticket_created', '/edit') },
  { name: 'automation-field-sheet', path: '/automations/new', prepare: pressInOrder('Add a condition') },
  {
    name: 'automation-condition-sheet',
    path: locateRule('ticket_created', '/edit'),
    prepare: pressInOrder(/^Priority is High/),
  },
  {
    name: 'automation-action-type-sheet',
    path: locateRule('ticket_created', '/edit'),
    prepare: pressInOrder('Add an action'),
  },
  {
    name: 'automation-action-sheet',
    path: locateRule('invoice_overdue', '/edit'),
    prepare: pressInOrder(/^Send .* After 6 days/),
  },
];
