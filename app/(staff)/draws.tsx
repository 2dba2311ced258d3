export { DrawsScreen as default } from '@/features/draws/DrawsScreen';
