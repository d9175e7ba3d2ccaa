import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { ProductCodeSheet } from './ProductCodeSheet';
import { ProductList } from './ProductList';
import { UnsavedAdditionCard } from './UnsavedAdditionCard';
import { useIsCompactWidth } from './useIsCompactWidth';
import { useScannerResult } from './useScannerResult';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { hasUnknownProduct } from '../../../domain/caseProducts';
import type { CaseDetail, NewCaseProduct } from '../../../domain/models';
import { useApp } from '../../../hooks/useApp';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useHasPendingAddition, useProductAdditions } from '../../../hooks/useProductAdditions';
import { useSession } from '../../../hooks/useSession';
import { space } from '../../../theme';
import { reportStorageFailure } from '../../common/reportStorageFailure';
import { useFailureToast } from '../useFailureToast';

interface ProductSectionProps {
  caseDetail: CaseDetail;
  /** Receives the section's offset in its parent when an addition needs it in view. */
  onReveal: (offset: number) => void;
}

export function ProductSection({ caseDetail, onReveal }: ProductSectionProps) {
  const { id: caseId, case_number: caseNumber, can_edit: canEdit, products } = caseDetail;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device } = useApp();
  const { productQueue } = useSession();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactWidth();
  const isRevealPending = useRef(false);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const unsavedAdditions = useProductAdditions(caseId);
  // A stepper sends a total, which would overwrite what an earlier addition merges into its row.
  const isAdding = useHasPendingAddition(caseId);
  const reportFailureIfUnfocused = useFailureToast(caseDetail, 'product');

  function addProduct(product: Required<NewCaseProduct>) {
    const addition = { idempotencyKey: device.generateUuid(), caseId, caseNumber, product };
    productQueue.enqueueAddition(addition, reportFailureIfUnfocused).catch(reportStorageFailure);
    isRevealPending.current = true;
  }

  /** The section can be scrolled to only after the layout that includes the addition's card. */
  function revealAddition({ nativeEvent }: LayoutChangeEvent) {
    if (isRevealPending.current) onReveal(nativeEvent.layout.y);
    isRevealPending.current = false;
  }

  useScannerResult((result) => {
    if (result === 'manualEntry') {
      setIsEnteringCode(true);
      return;
    }
    const { code } = result;
    addProduct({ code, quantity: 1, allow_unknown_product: hasUnknownProduct(products, code) });
  });

  return (
    <View style={styles.section} onLayout={revealAddition}>
      <SectionHeader title={t('products.title')}>
        {canEdit && (
          <>
            <Chip
              icon={isCompact ? undefined : 'qr-code-scanner'}
              label={t('products.scan')}
              disabled={!isOnline}
              onPress={() => navigation.navigate('Scanner', { caseId })}
            />
            <Chip
              icon={isCompact ? undefined : 'keyboard'}
              label={t('products.enterCode')}
              disabled={!isOnline}
              onPress={() => setIsEnteringCode(true)}
            />
          </>
        )}
      </SectionHeader>
      {unsavedAdditions.map((addition) => (
        <UnsavedAdditionCard key={addition.idempotencyKey} addition={addition} />
      ))}
      <ProductList
        caseDetail={caseDetail}
        disabled={!isOnline || isAdding}
        onFailure={reportFailureIfUnfocused}
      />
      {products.length === 0 && unsavedAdditions.length === 0 && (
        <Card>
          <Text variant="caption" color="textSecondary">
            {t(canEdit ? 'products.emptyHint' : 'products.empty')}
          </Text>
        </Card>
      )}
      <ProductCodeSheet
        isVisible={isEnteringCode}
        rows={products}
        onAdd={addProduct}
        onClose={() => setIsEnteringCode(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
