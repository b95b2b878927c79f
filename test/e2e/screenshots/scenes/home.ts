import { pressInOrder, type Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'home', path: '/', hasDataStates: true },
  { name: 'home-add-sheet', path: '/', prepare: pressInOrder('Add new') },
  { name: 'more', path: '/more' },
  { name: 'not-found', path: '/unknown' },
];
