import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnsavedAdditionCard } from './UnsavedAdditionCard';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ProductAddition } from '../../../services/uploads/productAddition';
import { sizes, space } from '../../../theme';

/** An unsaved addition outside its case, which the user may no longer be able to open. */
export function QueuedProductCard({ addition }: { addition: ProductAddition }) {
  const { caseId, caseNumber, product } = addition;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caseLink = (
    <Touchable
      aria-label={t('uploads.openCase', { caseNumber })}
      onPress={() => navigation.navigate('CaseDetail', { caseId })}
      style={styles.caseLink}
    >
      <View style={styles.caseNumber}>
        <Text variant="subheading">{caseNumber}</Text>
        <Icon name="chevron-right" />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('products.queuedQuantity', { quantity: product.quantity })}
      </Text>
    </Touchable>
  );
  return (
    <View style={styles.container}>
      <UnsavedAdditionCard addition={addition} header={caseLink} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: space.md },
  caseLink: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: space.sm },
  caseNumber: { flexDirection: 'row', alignItems: 'center' },
});
