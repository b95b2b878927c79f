export { ChallanReturnScreen as default } from '@/features/challans/actions/return-screen';
