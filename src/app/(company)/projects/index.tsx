export { ProjectListScreen as default } from '@/features/tasks/projects/project-list-screen';
