export { JoinScreen as default } from '@/features/team/join-screen';
