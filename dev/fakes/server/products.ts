import { randomUUID } from 'node:crypto';

import { findCase, findEditableCase, publishCaseEvent } from './caseRecords';
import type { CaseRecord, Handlers, RequestContext } from './fakeDatabase';
import { requireFound, requireValidFields, writeOnce } from './requestRules';
import type { CaseProduct, Product } from '../../../mobile/src/domain/models';
import { convertDevanagariDigits, normalizeText } from '../../../mobile/src/domain/text';
import { CrmError } from '../../../mobile/src/services/api/CrmError';

const barcodePattern = /^([0-9]{8}|[0-9]{12,14})$/;
const skuPattern = /^[A-Z0-9]{1,20}$/;

type ResolvedCode = Pick<CaseProduct, 'code' | 'code_kind'> & { product?: Product };

const padBarcode = (barcode: string) => barcode.padStart(14, '0');

function hasValidCheckDigit(barcode: string): boolean {
  const weightedDigits = Array.from(
    padBarcode(barcode),
    (digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1),
  );
  return weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
}

function resolveCode({ database }: RequestContext, input: string): ResolvedCode {
  const code = convertDevanagariDigits(normalizeText(input)).toUpperCase();
  requireValidFields({ code: skuPattern.test(code) ? undefined : 'invalid' });
  const skuMatch = database.products.find(({ sku }) => sku === code);
  if (skuMatch || !barcodePattern.test(code)) return { code, code_kind: 'sku', product: skuMatch };
  if (!hasValidCheckDigit(code))
    throw new CrmError('invalid_barcode', `code ${code} has a wrong check digit`);
  const product = database.products.find(({ ean }) => ean && padBarcode(ean) === padBarcode(code));
  return { code, code_kind: 'ean', product };
}

/** Rows with the same identity are one product. */
function getRowIdentity(row: CaseProduct): string {
  return row.product_id ?? (row.code_kind === 'ean' ? padBarcode(row.code) : row.code);
}

function requireQuantity(quantity: number): void {
  requireValidFields({ quantity: quantity >= 1 && quantity <= 99 ? undefined : 'out_of_range' });
}

function findRow(record: CaseRecord, caseProductId: string): CaseProduct {
  return requireFound(
    record.products.find(({ id }) => id === caseProductId),
    'case product',
  );
}

export function createProductHandlers(
  context: RequestContext,
): Handlers<'lookUpProduct' | 'addCaseProduct' | 'setCaseProductQuantity' | 'removeCaseProduct'> {
  return {
    lookUpProduct: (code) => requireFound(resolveCode(context, code).product, 'product'),

    addCaseProduct(caseId, request, idempotencyKey) {
      const caseProductId = writeOnce(context, idempotencyKey, [caseId, request], () => {
        const { quantity = 1 } = request;
        requireQuantity(quantity);
        const record = findEditableCase(context, caseId);
        const { product, ...codeFields } = resolveCode(context, request.code);
        if (!product && !request.allow_unknown_product) {
          throw new CrmError('not_found', `code ${request.code} is not in the catalog`, {
            fields: { code: 'not_found' },
          });
        }
        const newRow: CaseProduct = {
          ...codeFields,
          id: randomUUID(),
          case_id: caseId,
          product_id: product?.id ?? null,
          name: product?.name ?? 'Unknown product',
          unit_price: product?.mrp ?? null,
          quantity: 0,
        };
        const row =
          record.products.find((other) => getRowIdentity(other) === getRowIdentity(newRow)) ??
          newRow;
        requireQuantity(row.quantity + quantity);
        row.quantity += quantity;
        if (row === newRow) record.products.push(row);
        publishCaseEvent(context, 'case_activity', caseId);
        return row.id;
      });
      return findRow(findCase(context, caseId), caseProductId);
    },

    setCaseProductQuantity(caseId, caseProductId, quantity) {
      requireQuantity(quantity);
      const row = findRow(findEditableCase(context, caseId), caseProductId);
      row.quantity = quantity;
      publishCaseEvent(context, 'case_activity', caseId);
      return row;
    },

    removeCaseProduct(caseId, caseProductId) {
      const record = findEditableCase(context, caseId);
      const row = findRow(record, caseProductId);
      record.products = record.products.filter((other) => other !== row);
      publishCaseEvent(context, 'case_activity', caseId);
    },
  };
}
