import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { Tone } from '@/theme/colors';

export interface ToastContent {
  tone: Tone;
  message: string;
  action?: { label: string; onPress: () => void };
}

const GLANCE_MS = 3_500;
const READ_MS = 7_000;

export function showToast(content: ToastContent): void {
  const isGlance = content.tone === 'success' && !content.action;
  Toast.show({ type: 'card', props: content, visibilityTime: isGlance ? GLANCE_MS : READ_MS });
  AccessibilityInfo.announceForAccessibility(content.message);
}
