import { useTranslation } from 'react-i18next';
import { createAutomation, type AutomationRead } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { useCompany, useCompanyPath } from '@/stores/membership';
import { IconButton } from '@/ui/button';
import { useRecordId } from '@/ui/form/use-app-form';
import { IconTile } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { DividedList, ListRow } from '@/ui/list-row';
import { SectionLabel } from '@/ui/sections';
import { ReadFallback } from '@/ui/states/read-fallback';
import { useCommand } from '@/ui/use-command';
import { useTemplates } from '../messaging/queries';
import { findBuiltInTemplate } from '../messaging/template-text';
import { listRecipes, type Recipe } from './recipes';
import { TRIGGER_STYLES } from './rule';

function RecipeRow({ recipe: { key, rule } }: { recipe: Recipe }) {
  const { t } = useTranslation();
  const path = useCompanyPath();
  const id = useRecordId();
  const name = t(`automations.recipes.${key}.name`);
  const addRecipe = useCommand(async () => {
    await createAutomation({ path, body: { ...rule, id, name, recipeKey: key } });
    showToast('success', t('automations.recipeAdded', { name }));
  });
  return (
    <ListRow
      leading={<IconTile {...TRIGGER_STYLES[rule.trigger]} />}
      title={name}
      subtitle={t(`automations.recipes.${key}.hint`)}
      trailing={
        <IconButton
          isOutlined
          icon="add"
          color="info"
          label={t('automations.addRecipe', { name })}
          onPress={addRecipe.run}
        />
      }
    />
  );
}

/** The recipes of the company's modes that none of `rules` was added from. */
export function RecipeList({ rules }: { rules: AutomationRead[] }) {
  const { t } = useTranslation();
  const company = useCompany();
  const templateState = useTemplates();
  const templates = templateState.data;
  if (!templates) return <ReadFallback state={templateState} />;
  const recipes = listRecipes((purpose) => findBuiltInTemplate(templates, purpose, company.messageLanguage)?.id ?? '')
    .filter(({ modes }) => modes.some((mode) => company.modes.includes(mode)))
    .filter(({ key }) => rules.every(({ recipeKey }) => recipeKey !== key));
  if (recipes.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('automations.recipesTitle')} />
      <Card>
        <DividedList>
          {recipes.map((recipe) => (
            <RecipeRow key={recipe.key} recipe={recipe} />
          ))}
        </DividedList>
      </Card>
    </>
  );
}
