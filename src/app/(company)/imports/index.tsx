export { ImportListScreen as default } from '@/features/imports/import-list-screen';
