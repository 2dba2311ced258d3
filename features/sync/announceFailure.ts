import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { showToast } from '@/components/ui/showToast';
import { wordProblem } from '@/i18n/wordProblem';
import { problemOf } from '@/services/api/ApiError';

export function announceFailure(error: unknown): void {
  void notificationAsync(NotificationFeedbackType.Error);
  showToast({ tone: 'danger', message: wordProblem(problemOf(error)) });
}
