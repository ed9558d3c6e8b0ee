import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(type: string, message: string, visibilityTime: number, onUndo?: () => void): void {
  Toast.show({ type, text1: message, visibilityTime, props: { onUndo } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showConfirmation(message: string): void {
  show('success', message, 1500);
}

export function showError(message: string): void {
  show('error', message, 5000);
}

export function offerUndo(message: string, onUndo: () => void): void {
  show('success', message, 8000, onUndo);
}
