export { NotificationsScreen as default } from '@/features/texts/notifications/NotificationsScreen';
