export { DefaultsScreen as default } from '@/features/imports/review/defaults-screen';
