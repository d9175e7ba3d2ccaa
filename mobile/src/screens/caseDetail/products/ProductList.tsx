import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductRow } from './ProductRow';
import { getDistinctProductName } from './productTexts';
import { RowCard } from '../../../components/Card';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import type { CaseDetail, CaseProduct } from '../../../domain/models';
import { useProductRemoval } from '../../../hooks/useProductRow';
import { CaseWriteErrorNotice } from '../CaseWriteErrorNotice';

interface ProductListProps {
  caseDetail: CaseDetail;
  disabled: boolean;
  onFailure: () => void;
}

/** The saved product rows, and the sheet that confirms removing one. */
export function ProductList({ caseDetail, disabled, onFailure }: ProductListProps) {
  const { t } = useTranslation();
  // The row outlasts `isConfirming`, so that the sheet keeps its text while it closes.
  const [rowToRemove, setRowToRemove] = useState<CaseProduct>();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useProductRemoval(() => setIsConfirming(false), onFailure);

  function requestRemoval(row: CaseProduct) {
    removal.clearError();
    setRowToRemove(row);
    setIsConfirming(true);
  }

  function cancelRemoval() {
    removal.clearError();
    setIsConfirming(false);
  }

  const errorNotice = (
    <CaseWriteErrorNotice
      caseId={caseDetail.id}
      title={t('products.removal.failed')}
      action={removal}
    />
  );
  return (
    <>
      {!isConfirming && errorNotice}
      {caseDetail.products.length > 0 && (
        <RowCard>
          {caseDetail.products.map((row) => (
            <ProductRow
              key={row.id}
              row={row}
              canEdit={caseDetail.can_edit}
              disabled={disabled || removal.isRunning}
              onRemove={() => requestRemoval(row)}
              onFailure={onFailure}
            />
          ))}
        </RowCard>
      )}
      {rowToRemove && (
        <ConfirmationSheet
          isVisible={isConfirming}
          icon="delete-outline"
          tone="error"
          title={t('products.removal.title')}
          message={t('products.removal.message', { name: getDistinctProductName(t, rowToRemove) })}
          confirmLabel={t('products.removal.confirm')}
          isBusy={removal.isRunning}
          isConfirmDisabled={!caseDetail.can_edit}
          onConfirm={() => removal.startAction(rowToRemove)}
          onClose={cancelRemoval}
        >
          {errorNotice}
        </ConfirmationSheet>
      )}
    </>
  );
}
