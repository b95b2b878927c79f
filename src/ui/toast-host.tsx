import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ToastAction } from '@/lib/toast';
import { LinkButton } from './button';
import { Icon, type IconName } from './icon';
import { Card } from './layout';
import { Text } from './text';
import { useTheme, type Tone } from './theme';

// Clears the tab bar and a form's footer.
const BOTTOM_OFFSET = 90;

interface ToastCardProps {
  toast: ToastConfigParams<{ action?: ToastAction }>;
  icon: IconName;
  tone: Tone;
}

function ToastCard({ toast, icon, tone }: ToastCardProps) {
  const { colors } = useTheme();
  const { action } = toast.props;
  if (!toast.isVisible) return null;
  return (
    <Card style={[styles.toast, { boxShadow: `0 8px 24px ${colors.shadow}` }]}>
      <Icon name={icon} color={tone} size={22} />
      <Text grow role="alert" aria-live="polite" size={14} weight="medium">
        {toast.text1}
      </Text>
      {action && (
        <LinkButton
          label={action.label}
          onPress={() => {
            toast.hide();
            action.onPress();
          }}
        />
      )}
    </Card>
  );
}

const toastConfig: ToastConfig = {
  success: (toast) => <ToastCard toast={toast} icon="checkmark-circle" tone="success" />,
  info: (toast) => <ToastCard toast={toast} icon="information-circle" tone="info" />,
  error: (toast) => <ToastCard toast={toast} icon="alert-circle" tone="danger" />,
};

export function ToastHost() {
  return <Toast config={toastConfig} position="bottom" bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', flexDirection: 'row', alignItems: 'center' },
});
