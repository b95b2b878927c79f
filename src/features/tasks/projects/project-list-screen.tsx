import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ProjectRead } from '@/api/generated';
import type { Synced } from '@/offline/entity';
import { SyncBadge } from '@/ui/badge';
import { HeaderButton } from '@/ui/header/header';
import { SearchBar, useSearch } from '@/ui/header/search-bar';
import { IconTile } from '@/ui/icon';
import { ListCard } from '@/ui/list-row';
import { ProgressBar } from '@/ui/progress-bar';
import { ListScreen } from '@/ui/screens/list-screen';
import { EmptyState } from '@/ui/states/empty-state';
import { useProjectProgress } from './progress';
import { useProjectList } from './queries';

function ProjectCard({ project }: { project: Synced<ProjectRead> }) {
  const { fraction, text } = useProjectProgress(project);
  return (
    <ListCard
      leading={<IconTile icon="folder-open" tone={fraction === 1 ? 'success' : 'info'} size={44} />}
      title={project.name}
      subtitle={text}
      amount={`${Math.round(fraction * 100)}%`}
      trailing={<SyncBadge status={project.syncStatus} />}
      onPress={() => router.push(`/projects/${project.id}`)}
    >
      <ProgressBar fraction={fraction} />
    </ListCard>
  );
}

export function ProjectListScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const addAction = { label: t('projects.add'), onPress: () => router.push('/projects/new') };

  return (
    <ListScreen
      title={t('projects.title')}
      actions={<HeaderButton isPrimary icon="add" {...addAction} />}
      headerContent={<SearchBar search={search} placeholder={t('projects.searchPlaceholder')} />}
      list={useProjectList(search.query)}
      renderItem={(project) => <ProjectCard project={project} />}
      emptyState={
        <EmptyState
          icon="folder-open"
          message={t('projects.empty')}
          action={{ ...addAction, label: t('projects.new') }}
        />
      }
      onClearFilters={Boolean(search.query) && (() => search.setText(''))}
    />
  );
}
