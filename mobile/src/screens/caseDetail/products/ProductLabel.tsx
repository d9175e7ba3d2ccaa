import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsCompactWidth } from './useIsCompactWidth';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { formatPrice } from '../../../domain/price';
import { space } from '../../../theme';

const minLabelWidth = 130;

interface ProductLabelProps {
  name: string;
  code: string;
  price: string | null;
}

/** Fills the free width of a row. */
export function ProductLabel({ name, code, price }: ProductLabelProps) {
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactWidth();
  return (
    <View accessible style={[styles.label, { flexBasis: minLabelWidth * fontScale }]}>
      {!isCompact && <IconTile icon={price === null ? 'help-outline' : 'inventory-2'} />}
      <View style={styles.texts}>
        <Text variant="label">{name}</Text>
        <View style={styles.captions}>
          <Text variant="caption" color="textSecondary" style={styles.code}>
            {code}
          </Text>
          {price !== null && <Text variant="labelSmall">{formatPrice(price)}</Text>}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  code: { maxWidth: '100%' },
});
