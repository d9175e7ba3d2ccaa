import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductLabel } from './ProductLabel';
import { getDistinctProductName, getProductName } from './productTexts';
import { IconButton } from '../../../components/IconButton';
import { IconLabel } from '../../../components/IconLabel';
import { Text } from '../../../components/Text';
import { maxProductQuantity } from '../../../domain/caseProducts';
import type { CaseProduct } from '../../../domain/models';
import { useProductQuantity } from '../../../hooks/useProductRow';
import { createStyleHook, radii, space } from '../../../theme';
import { RequestErrorNotice } from '../../common/RequestErrorNotice';

interface ProductRowProps {
  row: CaseProduct;
  canEdit: boolean;
  disabled: boolean;
  onRemove: () => void;
  onFailure: () => void;
}

export function ProductRow({ row, canEdit, disabled, onRemove, onFailure }: ProductRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { quantity, stepQuantity, failure } = useProductQuantity(row, onFailure);
  const name = getDistinctProductName(t, row);
  const isLastUnit = quantity === 1;
  const quantityText = (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t('products.quantityOf', { name, quantity })}
    >
      <Text variant="label" align="center" style={styles.quantity}>
        {canEdit ? quantity : `× ${quantity}`}
      </Text>
    </View>
  );
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ProductLabel name={getProductName(t, row)} code={row.code} price={row.unit_price} />
        {canEdit ? (
          <View style={styles.stepper}>
            <IconButton
              icon={isLastUnit ? 'delete-outline' : 'remove'}
              accessibleName={t(isLastUnit ? 'products.remove' : 'products.decrease', { name })}
              disabled={disabled}
              onPress={isLastUnit ? onRemove : () => stepQuantity(-1)}
            />
            {quantityText}
            <IconButton
              icon="add"
              accessibleName={t('products.increase', { name })}
              disabled={disabled || quantity === maxProductQuantity}
              onPress={() => stepQuantity(1)}
            />
          </View>
        ) : (
          quantityText
        )}
      </View>
      {canEdit && quantity === maxProductQuantity && (
        <IconLabel icon="info-outline" label={t('products.quantityLimit')} />
      )}
      {failure && (
        <RequestErrorNotice
          title={t('products.quantityFailed', { quantity: failure.requestedQuantity })}
          error={failure.error}
          onRetry={failure.retryChange}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: space.sm, paddingVertical: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  quantity: { minWidth: 20 },
}));
