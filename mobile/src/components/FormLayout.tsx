import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { space } from '../theme';
import { BottomBar } from './BottomBar';

interface FormLayoutProps {
  children: ReactNode;
  /** The submit button, with any notice about a failed save above it. */
  footer: ReactNode;
}

/** Scrolls the focused field, and its error line, clear of the keyboard and the footer. */
export function FormLayout({ children, footer }: FormLayoutProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <BottomBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  fields: { gap: space.lg, padding: space.lg },
});
