export { JoinLinkScreen as default } from '@/features/team/join-screen';
