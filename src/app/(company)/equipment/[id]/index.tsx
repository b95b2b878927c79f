export { AssetDetailScreen as default } from '@/features/assets/asset-detail-screen';
