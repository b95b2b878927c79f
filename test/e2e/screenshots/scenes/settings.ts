import { signUp } from '../../../support/api-user';
import { locateRecord, pressInOrder, type Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'settings', path: '/settings' },
  { name: 'settings-profile', path: '/settings/profile' },
  { name: 'settings-name-sheet', path: '/settings/profile', prepare: pressInOrder(/^Name/) },
  { name: 'settings-email-sheet', path: '/settings/profile', prepare: pressInOrder(/^Email/) },
  { name: 'settings-password-sheet', path: '/settings/profile', prepare: pressInOrder(/^Password/) },
  { name: 'settings-delete-account', path: '/settings/profile', prepare: pressInOrder('Delete my account') },
  { name: 'settings-business', path: '/settings/business' },
  { name: 'settings-invoicing', path: '/settings/invoicing' },
  { name: 'settings-team', path: '/settings/team' },
  { name: 'settings-member', path: '/settings/team', prepare: pressInOrder(/Vikram Joshi/) },
  { name: 'settings-invite', path: '/settings/invite' },
  { name: 'settings-join', path: '/', getUser: signUp, prepare: pressInOrder('Join a team') },
  { name: 'settings-companies', path: '/', prepare: pressInOrder(/Switch company/) },
  { name: 'settings-new-company', path: '/', prepare: pressInOrder(/Switch company/, 'New company') },
  { name: 'settings-custom-fields', path: '/settings/custom-fields', hasDataStates: true },
  { name: 'settings-custom-field-sheet', path: '/settings/custom-fields', prepare: pressInOrder(/^Interested in/) },
  { name: 'settings-audit-log', path: '/settings/audit-log', hasDataStates: true },
  { name: 'settings-audit-filter-sheet', path: '/settings/audit-log', prepare: pressInOrder('Filters') },
  { name: 'settings-trash', path: '/settings/trash', hasDataStates: true },
  {
    name: 'settings-file-picker',
    path: locateRecord('leads?q=rohan', '/leads/:id'),
    prepare: pressInOrder('Add a file'),
  },
];
