import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryFallback } from './QueryFallback';
import { space } from '../../theme';

/** A `QueryFallback` that fills the screen below the header. */
export function ScreenFallback(fallbackProps: ComponentProps<typeof QueryFallback>) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <QueryFallback {...fallbackProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg },
});
