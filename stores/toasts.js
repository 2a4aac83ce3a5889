import { AccessibilityInfo } from 'react-native';
import { hideMessage, showMessage } from 'react-native-flash-message';
import { reportError } from '../libs/errors/reportError.js';

export function showToast(message) {
  showMessage({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = () => hideMessage();

/** A `catch` handler that keeps the error in the log, and shows `message`. */
export const toastingFailure = (message) => (error) => {
  reportError(error, message);
  showToast(message);
};
