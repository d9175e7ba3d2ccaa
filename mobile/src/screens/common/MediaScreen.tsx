import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ColorSchemeContext, sizes, space } from '../../theme';

/** The root of a camera or image screen, which is dark in both appearances. */
export function MediaScreen({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  // The note input on the screen beneath may still have the focus.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>{children}</Screen>
    </ColorSchemeContext>
  );
}

interface MediaHeaderProps {
  title: string;
  /** `labelMedium` fits a file name on one line. */
  titleVariant?: 'subheading' | 'labelMedium';
  /** One icon button, shown at the trailing edge. */
  children?: ReactNode;
}

export function MediaHeader({ title, titleVariant = 'subheading', children }: MediaHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + space.sm }]}>
      <IconButton
        icon="close"
        variant="tonal"
        accessibleName={t('common.close')}
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant={titleVariant}
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

export function MediaFooter({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + space.lg }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
  footer: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.lg },
});
