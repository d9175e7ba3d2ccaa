import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { boxShadows, createStyleHook, radii, space } from '../theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card whose children are rows, with a divider between each pair. */
export function RowCard({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <Card style={[styles.rowCard, style]} {...viewProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: boxShadows.card,
  },
  rowCard: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
