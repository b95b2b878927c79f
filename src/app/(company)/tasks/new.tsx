export { TaskFormScreen as default } from '@/features/tasks/task-form-screen';
