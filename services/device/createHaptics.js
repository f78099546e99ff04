import * as Haptics from 'expo-haptics';

// Many tablets have no vibration motor, and feedback must never fail the action that it follows.
const ignoreFailure = (promise) => promise.catch(() => {});
const notify = (type) => ignoreFailure(Haptics.notificationAsync(type));

export function createHaptics() {
  return {
    tap: () => ignoreFailure(Haptics.selectionAsync()),
    success: () => notify(Haptics.NotificationFeedbackType.Success),
    warning: () => notify(Haptics.NotificationFeedbackType.Warning),
    error: () => notify(Haptics.NotificationFeedbackType.Error),
  };
}
