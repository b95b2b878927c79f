import { createCompany, type ApiUser } from '../../../support/api-user';
import { pressInOrder, type Scene } from '../scene';

function locateSource(kind: string, pathSuffix = '') {
  return async (user: ApiUser) => {
    const sources: { id: string; kind: string }[] = await user.listItems('lead-sources');
    return `/settings/lead-sources/${sources.find((source) => source.kind === kind)!.id}${pathSuffix}`;
  };
}

async function createMetaSource() {
  const admin = await createCompany();
  await admin.post('lead-sources', { kind: 'meta' });
  return admin;
}

export const scenes: Scene[] = [
  { name: 'lead-source-add-sheet', path: '/settings/integrations', prepare: pressInOrder('Add lead source') },
  { name: 'lead-source-setup', path: locateSource('indiamart') },
  { name: 'lead-source-menu', path: locateSource('indiamart'), prepare: pressInOrder('More actions') },
  {
    name: 'lead-source-replace-sheet',
    path: locateSource('indiamart'),
    prepare: pressInOrder('More actions', 'Replace link'),
  },
  { name: 'lead-source-meta', getUser: createMetaSource, path: locateSource('meta') },
  { name: 'lead-source-deliveries', path: locateSource('indiamart'), prepare: (app) => app.press('Received', 'tab') },
  {
    name: 'lead-source-delivery-sheet',
    path: locateSource('indiamart'),
    async prepare(app) {
      await app.press('Received', 'tab');
      await app.press(/^No phone or email/);
    },
  },
  { name: 'lead-source-credentials', getUser: createMetaSource, path: locateSource('meta', '/edit') },
  { name: 'lead-source-questions', path: locateSource('web_form', '/edit') },
];
