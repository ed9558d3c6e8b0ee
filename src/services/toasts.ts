import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHOWN_MS = { confirmation: 1500, error: 5000, undo: 8000 };

/** The key of the inputs that the latest toast offers to undo, if it does. */
let offeredKey: string | null = null;

function show(type: string, message: string, visibilityTime: number, onUndo?: () => void): void {
  offeredKey = null;
  Toast.show({ type, text1: message, visibilityTime, props: { onUndo } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showConfirmation(message: string): void {
  show('success', message, SHOWN_MS.confirmation);
}

export function showError(message: string): void {
  show('error', message, SHOWN_MS.error);
}

export function offerUndo(inputsKey: string, message: string, onUndo: () => void): void {
  show('success', message, SHOWN_MS.undo, onUndo);
  offeredKey = inputsKey;
}

export function withdrawUndo(inputsKey: string): void {
  if (inputsKey === offeredKey) Toast.hide();
}
