import { randomUUID } from 'node:crypto';

import { catalogProduct, describeContract } from './backends';
import type { NewCaseProduct } from '../../mobile/src/domain/models';
import { createTestCase } from '../testing/testData';

describeContract((getContext) => {
  async function createCaseForProducts() {
    const { api } = getContext().agent;
    const { id: caseId } = await createTestCase(api);
    return {
      api,
      caseId,
      addProduct: (request: NewCaseProduct, key = randomUUID()) =>
        api.addCaseProduct(caseId, request, key),
      listProducts: async () => (await api.getCase(caseId)).products,
    };
  }

  test('a lookup finds a product by its SKU in lower case', async () => {
    expect(await getContext().agent.api.lookUpProduct('mxg750')).toMatchObject(catalogProduct);
  });

  test.each([
    ['012345678906', 'invalid_barcode'],
    ['UNKNOWN1', 'not_found'],
    ['A'.repeat(21), 'validation_failed'],
  ])('a lookup of %s is %s', async (code, expectedCode) => {
    await expect(getContext().agent.api.lookUpProduct(code)).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  test.each(['0012345678905', 'mxg750'])(
    '012345678905 and then %s is one row of quantity 2',
    async (secondCode) => {
      const { addProduct, listProducts } = await createCaseForProducts();
      await addProduct({ code: '012345678905' });

      await addProduct({ code: secondCode });

      expect(await listProducts()).toMatchObject([
        { name: 'Mixer', unit_price: '3499.00', quantity: 2 },
      ]);
    },
  );

  test('a repeated request adds its quantity once', async () => {
    const { addProduct } = await createCaseForProducts();
    const idempotencyKey = randomUUID();
    await addProduct({ code: 'MXG750' }, idempotencyKey);

    expect(await addProduct({ code: 'MXG750' }, idempotencyKey)).toMatchObject({ quantity: 1 });
  });

  test('an unknown code is refused with a field error', async () => {
    const { addProduct } = await createCaseForProducts();

    await expect(addProduct({ code: 'ZZ9' })).rejects.toMatchObject({
      code: 'not_found',
      details: { fields: { code: 'not_found' } },
    });
  });

  test('an unknown code is kept when that is allowed', async () => {
    const { addProduct } = await createCaseForProducts();

    expect(await addProduct({ code: 'zz9', allow_unknown_product: true })).toMatchObject({
      code: 'ZZ9',
      code_kind: 'sku',
      product_id: null,
      unit_price: null,
    });
  });

  test('a total above 99 is refused', async () => {
    const { addProduct } = await createCaseForProducts();
    await addProduct({ code: 'MXG750', quantity: 99 });

    await expect(addProduct({ code: 'MXG750' })).rejects.toMatchObject({
      details: { fields: { quantity: 'out_of_range' } },
    });
  });

  test('a quantity can be set', async () => {
    const { api, caseId, addProduct } = await createCaseForProducts();
    const row = await addProduct({ code: 'MXG750' });

    expect(await api.setCaseProductQuantity(caseId, row.id, 7)).toEqual({ ...row, quantity: 7 });
  });

  test('a row can be removed', async () => {
    const { api, caseId, addProduct, listProducts } = await createCaseForProducts();
    const row = await addProduct({ code: 'MXG750' });

    await api.removeCaseProduct(caseId, row.id);

    expect(await listProducts()).toEqual([]);
  });
});
