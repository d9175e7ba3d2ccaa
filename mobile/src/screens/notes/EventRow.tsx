import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventSummary } from './eventSummary';
import { TimelineRail } from './TimelineRail';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { space } from '../../theme';

interface EventRowProps extends EventSummary {
  caption: string;
  isLast?: boolean;
  children?: ReactNode;
}

/** A compact timeline entry, for anything other than a comment. */
export function EventRow({ icon, tone, title, caption, isLast, children }: EventRowProps) {
  const marker = <IconTile icon={icon} tone={tone} size={32} shape="circle" />;
  return (
    <TimelineRail marker={marker} isLast={isLast}>
      <View style={styles.content}>
        <View accessible>
          <Text variant="labelMedium">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        {children}
      </View>
    </TimelineRail>
  );
}

const styles = StyleSheet.create({ content: { gap: space.xs } });
