import '@expo/metro-runtime';
import { createServices } from '@/services/createServices';
import { registerApp } from '@/services/registerApp';

registerApp(createServices());
