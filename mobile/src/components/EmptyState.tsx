import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, radii, space, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** The button that offers the next step. */
  children?: ReactNode;
}

/** Explains why there is no content: empty, no match, not found, offline or failed. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <IconTile icon={icon} tone={tone} size={80} shape="circle" />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  ring: {
    marginBottom: space.sm,
    padding: 14,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.divider,
    borderRadius: radii.pill,
  },
  message: { maxWidth: 310, marginBottom: space.md },
}));
