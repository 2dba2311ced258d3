import '@expo/metro-runtime';
import { offerNewBuild } from '@/features/sync/toastNotices';
import { createServices } from '@/services/createServices';
import { keepInstalled } from '@/services/install/keepInstalled';
import { registerApp } from '@/services/registerApp';

registerApp(createServices());
keepInstalled(offerNewBuild);
