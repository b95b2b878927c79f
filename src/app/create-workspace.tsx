export { CreateWorkspaceScreen as default } from '@/features/companies/create-workspace-screen';
