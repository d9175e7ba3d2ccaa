import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaseLink } from './CaseLink';
import type { ProductAddition } from '../../services/uploads/productAddition';
import { space } from '../../theme';
import { UnsavedAdditionCard } from '../caseDetail/products/UnsavedAdditionCard';

/** An unsaved addition outside its case, which the user may no longer be able to open. */
export function QueuedProductCard({ addition }: { addition: ProductAddition }) {
  const { caseId, caseNumber, product } = addition;
  const { t } = useTranslation();
  const caseLink = (
    <CaseLink
      caseId={caseId}
      caseNumber={caseNumber}
      caption={t('products.queuedQuantity', { quantity: product.quantity })}
      style={styles.caseLink}
    />
  );
  return (
    <View style={styles.container}>
      <UnsavedAdditionCard addition={addition} header={caseLink} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: space.md },
  caseLink: { paddingHorizontal: space.sm },
});
