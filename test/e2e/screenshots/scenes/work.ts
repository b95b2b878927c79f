import { signInToDemo } from '../../../support/api-user';
import { locateRecord, pressInOrder, type Scene } from '../scene';

const SEARCH_LABEL = 'Name, phone or any number';
const ticketPath = locateRecord('tickets?q=address', '/tickets/:id');

export const scenes: Scene[] = [
  { name: 'today', path: '/today', hasDataStates: true },
  {
    name: 'today-birthday-sheet',
    path: '/today',
    async prepare(app) {
      await app.press('Birthdays', 'radio');
      await app.press('Wish Meera Iyer');
    },
  },
  { name: 'search-start', path: '/search' },
  {
    name: 'search-results',
    path: '/search',
    async prepare(app) {
      await app.fillFields({ [SEARCH_LABEL]: '0002' });
      await app.expectText('Ticket');
    },
  },
  { name: 'task-list', path: '/tasks', hasDataStates: true },
  { name: 'task-detail', path: locateRecord('tasks?q=switches', '/tasks/:id') },
  { name: 'task-menu', path: locateRecord('tasks', '/tasks/:id'), prepare: pressInOrder('More actions') },
  { name: 'task-form', path: locateRecord('tasks?q=switches', '/tasks/:id/edit') },
  {
    name: 'task-link-sheet',
    path: '/tasks/new',
    async prepare(app) {
      await app.press('Linked to');
      await app.fillFields({ [SEARCH_LABEL]: 'sun' });
      await app.expectText('Sunita Deshpande');
    },
  },
  { name: 'project-list', path: '/projects', hasDataStates: true },
  { name: 'project-detail', path: locateRecord('projects?q=nimbus', '/projects/:id') },
  { name: 'project-menu', path: locateRecord('projects', '/projects/:id'), prepare: pressInOrder('More actions') },
  { name: 'project-form', path: '/projects/new' },
  { name: 'ticket-list', path: '/tickets', hasDataStates: true },
  { name: 'ticket-tab', path: '/main', getUser: () => signInToDemo('support') },
  { name: 'ticket-filter-sheet', path: '/tickets', prepare: pressInOrder('Filters') },
  { name: 'ticket-sort-sheet', path: '/tickets', prepare: pressInOrder('Sort') },
  { name: 'ticket-detail', path: ticketPath },
  { name: 'ticket-menu', path: ticketPath, prepare: pressInOrder('More actions') },
  {
    name: 'ticket-link-sheet',
    path: locateRecord('customers?q=sunita', '/tickets/new?customerId=:id'),
    prepare: pressInOrder('Linked to'),
  },
  { name: 'ticket-comment-sheet', path: ticketPath, prepare: pressInOrder('Add comment') },
  { name: 'ticket-form', path: locateRecord('tickets?q=address', '/tickets/:id/edit') },
];
