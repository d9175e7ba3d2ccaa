import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { animationDurationMs, createStyleHook, radii, sizes, space, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** On iOS, `onModalHide` comes before the system has dismissed the modal. */
const hiddenEventName = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown beside the title. A sheet with no `footer` gets a close button there by default. */
  headerAction?: ReactNode;
  /** Scrolls when it is taller than the screen. */
  children?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Called for the backdrop, the close button, Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
  /** Called after the opening animation. Focus an input here. */
  onShown?: () => void;
  /** Called after the closing animation. iOS cannot present a modal or picker before then. */
  onHidden?: () => void;
}

export function BottomSheet({
  isVisible,
  children,
  footer,
  onShown,
  onHidden,
  ...headerProps
}: BottomSheetProps) {
  const { title, onClose } = headerProps;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : animationDurationMs;
  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.5}
      customBackdrop={
        <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.backdrop} />
      }
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      onBackButtonPress={onClose}
      onModalShow={() => onShown?.()}
      {...{ [hiddenEventName]: () => onHidden?.() }}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + space.xl }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            !isVisible && styles.closingSheet,
            { paddingBottom: Math.max(insets.bottom, space.lg) },
          ]}
        >
          <SheetHeader {...headerProps} hasCloseButton={!footer} />
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

type SheetHeaderProps = Omit<BottomSheetProps, 'isVisible'> & { hasCloseButton: boolean };

function SheetHeader({
  title,
  subtitle,
  icon,
  tone,
  headerAction,
  hasCloseButton,
  onClose,
}: SheetHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const closeButton = hasCloseButton && (
    <IconButton icon="close" variant="tonal" accessibleName={t('common.close')} onPress={onClose} />
  );
  return (
    <View style={styles.header}>
      {icon && <IconTile icon={icon} tone={tone} size={52} shape="circle" />}
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {headerAction ?? closeButton}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    paddingTop: space.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // The second tap of a double tap can land during the closing animation.
  closingSheet: { pointerEvents: 'none' },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginBottom: space.md,
  },
  titles: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.lg },
}));
