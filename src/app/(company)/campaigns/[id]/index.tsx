export { CampaignDetailScreen as default } from '@/features/campaigns/campaign-detail-screen';
