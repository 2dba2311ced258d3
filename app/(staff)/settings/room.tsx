export { RoomScreen as default } from '@/features/settings/room/RoomScreen';
