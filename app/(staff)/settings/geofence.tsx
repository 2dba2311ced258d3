export { GeofenceScreen as default } from '@/features/settings/geofence/GeofenceScreen';
