import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_BY_TYPE = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
  warning: 'notificationWarning',
};

/** Plays haptic feedback. The library's defaults respect the system's vibration settings. */
export const haptics = {
  trigger: (type) => HapticFeedback.trigger(FEEDBACK_BY_TYPE[type]),
};
