import { useTranslation } from 'react-i18next';

import { CatalogPreview } from './CatalogPreview';
import { UnknownProductQuestion } from './UnknownProductQuestion';
import { useProductCodeForm } from './useProductCodeForm';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { TextField } from '../../../components/TextField';
import type { CaseProduct, NewCaseProduct } from '../../../domain/models';
import { RequestErrorNotice } from '../../common/RequestErrorNotice';
import { useTextFieldProps } from '../../common/useTextFieldProps';

interface ProductCodeSheetProps {
  isVisible: boolean;
  rows: CaseProduct[];
  onAdd: (product: Required<NewCaseProduct>) => void;
  onClose: () => void;
}

export function ProductCodeSheet({ isVisible, rows, onAdd, onClose }: ProductCodeSheetProps) {
  const { t } = useTranslation();
  const form = useProductCodeForm(rows, (product) => {
    onAdd(product);
    onClose();
  });
  const codeProps = useTextFieldProps(form.control, 'code');
  const quantityProps = useTextFieldProps(form.control, 'quantity');

  function renderLookupState() {
    if (form.lookupError !== undefined) {
      return (
        <RequestErrorNotice
          title={t('products.entry.lookupFailed')}
          error={form.lookupError}
          onRetry={form.submitForm}
        />
      );
    }
    if (form.unknownCode !== undefined) return <UnknownProductQuestion code={form.unknownCode} />;
    return <CatalogPreview typedCode={form.typedCode} />;
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title={t('products.entry.title')}
      confirmLabel={t(form.unknownCode ? 'products.unknown.confirm' : 'products.entry.confirm')}
      isBusy={form.isChecking}
      onConfirm={form.submitForm}
      onShown={() => form.setFocus('code')}
      onClose={() => {
        form.cancelSubmission();
        onClose();
      }}
    >
      <TextField
        {...codeProps}
        label={t('products.entry.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('quantity')}
      />
      {renderLookupState()}
      <TextField
        {...quantityProps}
        label={t('products.entry.quantity')}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
    </ConfirmationSheet>
  );
}
