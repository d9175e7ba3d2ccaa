import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, space } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** Actions shown at the trailing edge. */
  children?: ReactNode;
}

/** The large header of a tab's screen. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, styles.tabHeader, { paddingTop: insets.top + space.sm }]}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface StackHeaderProps {
  title: string;
  /** Forms and the camera use `close`. */
  dismissal?: 'back' | 'close';
  /** Actions shown at the trailing edge. */
  children?: ReactNode;
}

/** The header of a pushed screen, with a button that goes back. */
export function StackHeader({ title, dismissal = 'back', children }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, styles.stackHeader, { paddingTop: insets.top + space.xs }]}>
      <IconButton
        icon={dismissal === 'back' ? 'arrow-back' : 'close'}
        accessibleName={t(`common.${dismissal}`)}
        onPress={() => navigation.goBack()}
      />
      <Text role="heading" variant="subheading" numberOfLines={1} style={styles.stackTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabHeader: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  stackHeader: { gap: space.xs, paddingLeft: 6, paddingRight: 10, paddingBottom: space.xs },
  titles: { flex: 1 },
  stackTitle: { flex: 1, marginRight: space.sm },
}));
