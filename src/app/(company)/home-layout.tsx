export { HomeLayoutScreen as default } from '@/features/home/home-layout-screen';
