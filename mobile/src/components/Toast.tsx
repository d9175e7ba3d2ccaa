import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { boxShadows, ColorSchemeContext, createStyleHook, radii, sizes, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface ToastContent {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** Clears the tab bar, a bottom bar and the floating button. */
const bottomOffset = 140;

/** Shows a short notice. An open sheet covers it, so a sheet shows its errors inline. */
export function showToast(content: ToastContent): void {
  Toast.show({ type: 'notice', props: content, visibilityTime: content.action ? 8000 : 3000 });
  AccessibilityInfo.announceForAccessibility(content.message);
}

function ToastCard({ message, icon = 'check-circle', action }: ToastContent) {
  const styles = useStyles();
  return (
    <View role="status" style={styles.card}>
      <Icon name={icon} color="onInverseSurface" />
      <Text variant="labelMedium" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <ColorSchemeContext value="dark">
          <TextButton
            label={action.label}
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          />
        </ColorSchemeContext>
      )}
    </View>
  );
}

// A hidden toast renders nothing, so that a screen reader cannot reach its text or action.
const toastConfig: ToastConfig = {
  notice: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
  success: () => null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={toastConfig} position="bottom" bottomOffset={insets.bottom + bottomOffset} />
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    minHeight: sizes.control,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: boxShadows.floating,
  },
  message: { flex: 1, paddingVertical: space.md },
}));
