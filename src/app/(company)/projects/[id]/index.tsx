export { ProjectDetailScreen as default } from '@/features/tasks/projects/project-detail-screen';
