export { CampaignListScreen as default } from '@/features/campaigns/campaign-list-screen';
