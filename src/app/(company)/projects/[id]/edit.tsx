export { EditProjectScreen as default } from '@/features/tasks/projects/project-form-screen';
