import type { AppPage } from '../../support/app-page';
import { locateRecord, pressInOrder, type Scene } from '../scene';

const CROSS_SELL_PATH = '/campaigns/new?preset=crossSell';
const locateSentCampaign = (suffix = '') => locateRecord('campaigns?q=health', `/campaigns/:id${suffix}`);

async function openScheduleStep(app: AppPage) {
  await app.press('Choose the message');
  await app.expectText(/^Preview/);
  await app.press('Choose the time');
}

export const scenes: Scene[] = [
  { name: 'campaign-list', path: '/campaigns', hasDataStates: true },
  { name: 'campaign-audience', path: CROSS_SELL_PATH },
  { name: 'campaign-tags-sheet', path: '/campaigns/new', prepare: pressInOrder(/^Tags/) },
  { name: 'campaign-skipped-sheet', path: CROSS_SELL_PATH, prepare: pressInOrder(/^Skipped: no consent/) },
  { name: 'campaign-message', path: locateSentCampaign('/duplicate'), prepare: pressInOrder('Choose the message') },
  {
    name: 'campaign-schedule',
    path: locateRecord('campaigns?status=scheduled', '/campaigns/:id/edit'),
    prepare: openScheduleStep,
  },
  {
    name: 'campaign-confirm-sheet',
    path: CROSS_SELL_PATH,
    async prepare(app) {
      await openScheduleStep(app);
      await app.press(/^Send to \d/);
    },
  },
  { name: 'campaign-results', path: locateSentCampaign() },
  { name: 'campaign-menu', path: locateSentCampaign(), prepare: pressInOrder('More actions') },
  { name: 'campaign-email-results', path: locateRecord('campaigns?q=renewals', '/campaigns/:id') },
  { name: 'campaign-draft', path: locateRecord('campaigns?status=draft', '/campaigns/:id') },
  { name: 'campaign-recipients', path: locateSentCampaign('/recipients') },
];
