import { openURL } from 'expo-linking';
import { Share } from 'react-native';

export const canShare: boolean = true;

export async function share(message: string): Promise<void> {
  await Share.share({ message });
}

export function openLink(url: string): void {
  void openURL(url);
}
