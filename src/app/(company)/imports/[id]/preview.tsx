export { PreviewScreen as default } from '@/features/imports/review/preview-screen';
