import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import {
  hasUnknownProduct,
  isValidQuantity,
  maxProductQuantity,
  normalizeProductCode,
} from '../../../domain/caseProducts';
import type { CaseProduct, NewCaseProduct, Product } from '../../../domain/models';
import { convertDevanagariDigits } from '../../../domain/text';
import { useAction } from '../../../hooks/useAction';
import { useProductLookup } from '../../../hooks/useProductLookup';

function buildEntrySchema(t: TFunction) {
  return z.object({
    code: z
      .string()
      .trim()
      .min(1, t('products.entry.codeRequired'))
      .transform(normalizeProductCode)
      .pipe(z.string({ message: t('products.invalidCode') })),
    quantity: z
      .string()
      .trim()
      .transform(convertDevanagariDigits)
      .refine(isValidQuantity, t('products.entry.invalidQuantity')),
  });
}

/** Validates a typed code against the catalog and `rows`, and then passes it to `onAdd`. */
export function useProductCodeForm(
  rows: CaseProduct[],
  onAdd: (product: Required<NewCaseProduct>) => void,
) {
  const { t } = useTranslation();
  const lookUpProduct = useProductLookup();
  const { control, handleSubmit, reset, setError, setFocus } = useForm({
    resolver: zodResolver(buildEntrySchema(t)),
    defaultValues: { code: '', quantity: '1' },
  });
  const typedCode = useWatch({ control, name: 'code' });
  const [unknownCode, setUnknownCode] = useState<string>();
  const isCancelled = useRef(false);

  function getCurrentQuantity({ id }: Product): number {
    return rows.find((row) => row.product_id === id)?.quantity ?? 0;
  }

  const submission = useAction(async (values: { code: string; quantity: string }) => {
    const { code } = values;
    const quantity = Number(values.quantity);
    isCancelled.current = false;
    const result = await lookUpProduct(code);
    if (isCancelled.current) return;
    const isUnknown = result === 'not_found';
    if (result === 'invalid_barcode') {
      setError('code', { message: t('errors.invalid_barcode') }, { shouldFocus: true });
    } else if (isUnknown && code !== unknownCode && !hasUnknownProduct(rows, code)) {
      setUnknownCode(code);
    } else if (!isUnknown && getCurrentQuantity(result) + quantity > maxProductQuantity) {
      setError('quantity', { message: t('products.quantityLimit') }, { shouldFocus: true });
    } else {
      onAdd({ code, quantity, allow_unknown_product: isUnknown });
      setUnknownCode(undefined);
      reset();
    }
  });

  return {
    control,
    setFocus,
    typedCode,
    /** Set while the user is asked whether to add the typed code as an unknown product. */
    unknownCode: unknownCode === normalizeProductCode(typedCode) ? unknownCode : undefined,
    isChecking: submission.isRunning,
    lookupError: submission.error,
    submitForm: () => void handleSubmit(submission.startAction)(),
    /** Keeps the typed values, and stops a running lookup from adding the product. */
    cancelSubmission() {
      isCancelled.current = true;
      setUnknownCode(undefined);
      submission.clearError();
    },
  };
}
