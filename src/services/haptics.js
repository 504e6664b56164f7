import * as Haptics from 'expo-haptics';

const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType;

// Haptics only accompany a visible result, so a device without them is not an error.
function ignoreError() {}

export const haptics = {
  notifySuccess: () => Haptics.notificationAsync(Success).catch(ignoreError),
  notifyWarning: () => Haptics.notificationAsync(Warning).catch(ignoreError),
  notifyError: () => Haptics.notificationAsync(Failure).catch(ignoreError),
  notifySelection: () => Haptics.selectionAsync().catch(ignoreError),
};
