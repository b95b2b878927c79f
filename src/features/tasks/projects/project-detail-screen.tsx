import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { ProjectRead } from '@/api/generated';
import type { Synced } from '@/offline/entity';
import { SyncBadge } from '@/ui/badge';
import { HeaderButton } from '@/ui/header/header';
import { HeaderMenu } from '@/ui/header/header-menu';
import { HeaderTitle } from '@/ui/header/header-title';
import { Card } from '@/ui/layout';
import { useRouteId } from '@/ui/navigation';
import { ProgressBar } from '@/ui/progress-bar';
import { DetailScreen } from '@/ui/screens/detail-screen';
import { FallbackScreen } from '@/ui/screens/screen';
import { Text } from '@/ui/text';
import { useDeleteAction } from '../../trash/deletion';
import { RelatedTasks } from '../related-tasks';
import { useProjectProgress } from './progress';
import { useProject } from './queries';

function ProjectDetail({ project }: { project: Synced<ProjectRead> }) {
  const { t } = useTranslation();
  const { fraction, text } = useProjectProgress(project);
  const deleteAction = useDeleteAction('projects', project, { title: project.name });

  return (
    <DetailScreen
      title={t('records.types.project')}
      actions={
        <>
          <HeaderButton
            label={t('projects.edit')}
            icon="create-outline"
            onPress={() => router.push(`/projects/${project.id}/edit`)}
          />
          <HeaderMenu title={project.name} icon="folder-open-outline" actions={[deleteAction]} />
        </>
      }
      summary={
        <>
          <HeaderTitle title={project.name} subtitle={text}>
            <SyncBadge status={project.syncStatus} />
          </HeaderTitle>
          <ProgressBar fraction={fraction} trackColor="headerFill" />
        </>
      }
    >
      {project.note ? (
        <Card>
          <Text selectable size={14}>
            {project.note}
          </Text>
        </Card>
      ) : null}
      <RelatedTasks query={{ projectId: project.id }} parent={{ projectId: project.id }} />
    </DetailScreen>
  );
}

export function ProjectDetailScreen() {
  const { t } = useTranslation();
  const project = useProject(useRouteId());
  return project.data ? (
    <ProjectDetail project={project.data} />
  ) : (
    <FallbackScreen title={t('records.types.project')} state={project} />
  );
}
