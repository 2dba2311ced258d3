import { openURL } from 'expo-linking';
import { Share } from 'react-native';

export const canShare: boolean = true;

export async function share(message: string): Promise<void> {
  await Share.share({ message });
}

export async function openLink(url: string): Promise<void> {
  await openURL(url);
}
