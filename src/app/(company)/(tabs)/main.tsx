export { MainListScreen as default } from '@/features/shell/main-list';
