export { RowListScreen as default } from '@/features/imports/result/row-list-screen';
