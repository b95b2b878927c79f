import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toListState } from '@/offline/read-state';
import { useCompany } from '@/stores/membership';
import { HeaderButton } from '@/ui/header/header';
import { HeaderPills } from '@/ui/header/header-pills';
import { IconTile } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { ListScreen } from '@/ui/screens/list-screen';
import { LANGUAGE_OPTIONS } from '../auth/language-chips';
import { useTemplates } from './queries';
import { labelVariables, PURPOSE_STYLES } from './template-text';

export function TemplateListScreen() {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useCompany().messageLanguage);
  const templates = useTemplates();
  return (
    <ListScreen
      title={t('messaging.templates')}
      subtitle={t('messaging.templatesHint')}
      actions={
        <HeaderButton
          isPrimary
          label={t('messaging.newTemplate')}
          icon="add"
          onPress={() => router.push('/templates/new')}
        />
      }
      headerContent={<HeaderPills options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />}
      list={toListState({ ...templates, data: templates.data?.filter((template) => template.language === language) })}
      renderItem={(template) => (
        <ListCard
          hasChevron
          leading={<IconTile {...PURPOSE_STYLES[template.purpose]} />}
          title={template.name}
          subtitle={labelVariables(template.body)}
          onPress={() => router.push(`/templates/${template.id}`)}
        />
      )}
      // Every company has the built-in templates in both languages.
      emptyState={null}
    />
  );
}
