import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook, radii, space } from '../theme';
import { Card } from './Card';

const lineWidths = ['34%', '70%', '46%'] as const;

/** Placeholder cards, shown while content loads for the first time. */
export function Skeleton({ cardCount }: { cardCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          {lineWidths.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  cards: { gap: space.md },
  card: { gap: space.md, paddingVertical: 18 },
  line: { height: 12, borderRadius: radii.pill, backgroundColor: colors.fill },
}));
