import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export function playAchievementHaptic(): void {
  // A rejection is ignored: the toast or the ticket still reports the achievement.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
