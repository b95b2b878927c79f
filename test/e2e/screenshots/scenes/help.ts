import { pressInOrder, type Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'help', path: '/help', mode: 'insurance' },
  { name: 'help-guide', path: '/help', mode: 'insurance', prepare: pressInOrder('Add a policy from a photo') },
  { name: 'help-request', path: '/help/request' },
];
