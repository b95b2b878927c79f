import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

export function showToast(type: 'success' | 'info' | 'error', text: string, action?: ToastAction): void {
  Toast.show({ type, text1: text, props: { action }, visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS });
}

export function hideToast(): void {
  Toast.hide();
}
