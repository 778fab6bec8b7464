import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export function playAchievementHaptic(): void {
  // The toast or the ticket carries the news on a device that cannot vibrate.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
