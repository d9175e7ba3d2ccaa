import { StyleSheet, View } from 'react-native';

import { radii, sizes, space, useColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message that leaves the screen's content visible. An error is also announced. */
export function Notice({ tone, title, message, icon, action }: NoticeProps) {
  const colors = useColors();
  const isError = tone === 'error';
  useAnnouncement(isError ? `${title} ${message ?? ''}` : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon ?? (isError ? 'error' : 'info')} size={22} color={tone} />
      <View accessible role={isError ? 'alert' : undefined} style={styles.texts}>
        <Text variant="labelMedium" color={tone}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        )}
      </View>
      {action && <TextButton label={action.label} color={tone} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
  },
  texts: { flex: 1, gap: 2, paddingVertical: space.md },
});
