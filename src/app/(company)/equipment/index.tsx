export { AssetListScreen as default } from '@/features/assets/asset-list-screen';
