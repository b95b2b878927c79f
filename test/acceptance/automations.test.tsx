import { listRecipes } from '@/features/automations/recipes';
import { createCompany, type ApiUser } from '../support/api-user';
import {
  expectNoText,
  expectOnServer,
  expectText,
  fillFields,
  launchApp,
  pressControl,
  runBesideApp,
  setSwitch,
} from '../support/app-driver';

let user: ApiUser;

beforeEach(async () => {
  user = await createCompany({ modes: ['sales', 'insurance'] });
});

test('a rule built in the form reads as a sentence in the list', async () => {
  await launchApp({ user, path: '/automations' });

  await pressControl('New rule');
  await fillFields({ 'Rule name': 'Large leads' });
  await pressControl('Add a condition');
  await pressControl('Deal value');
  await fillFields({ Value: '50,000' });
  await pressControl('Done');
  await expectText('Deal value is more than ₹50,000');
  await pressControl('Add an action');
  await pressControl('Create a task');
  await fillFields({ Title: 'Visit' });
  await pressControl(/^Wait first/);
  await pressControl('2 days', 'radio');
  await pressControl('Done');
  await expectText('After 2 days');
  await pressControl('Save and turn on');

  await expectNoText('Save and turn on');
  await expectText(
    'When a lead is created, if deal value is more than ₹50,000, after 2 days create the task “Visit” for the person in charge.',
  );
});

test('a recipe added with one tap logs why it skipped a lead', async () => {
  await launchApp({ user, path: '/automations' });
  await pressControl('Add Greet new leads');
  await expectText('Has not run yet');

  await runBesideApp(user.post('leads', { name: 'Rohan Mehta', phone: '9000000001' }));
  await expectOnServer(() => user.listItems('automations'), [{ lastRunAt: expect.any(String) }]);
  await pressControl(/^Greet new leads · /);

  await expectText('Rohan Mehta', 'They have not agreed to messages.');
});

test('birthday wishes are switched off on their own', async () => {
  await launchApp({ user, path: '/automations' });

  await setSwitch('Birthday wishes', false);

  await expectOnServer(() => user.get('insurance-settings'), {
    sendsBirthdayWishes: false,
    sendsRenewalReminders: true,
  });
});

test('the server accepts every recipe', async () => {
  const templates: { id: string; purpose: string }[] = await user.listItems('templates');
  const recipes = listRecipes((purpose) => templates.find((template) => template.purpose === purpose)!.id);

  for (const { key, rule } of recipes) await user.post('automations', { ...rule, name: key });

  expect(await user.listItems('automations')).toHaveLength(7);
});
