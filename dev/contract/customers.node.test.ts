import { describeContract } from './backends';
import {
  createTestCase,
  createTestCustomer,
  generateMobileNumber,
  moveTestCase,
} from '../testing/testData';

describeContract((getContext) => {
  test('another store finds a customer by a number with a dialling prefix', async () => {
    const { agent, outsider } = getContext();
    const customer = await createTestCustomer(agent.api);

    expect(await outsider.api.findCustomerByMobile(`+91 ${customer.mobile}`)).toEqual(customer);
  });

  test('an unknown number finds nobody', async () => {
    expect(await getContext().agent.api.findCustomerByMobile(generateMobileNumber())).toBeNull();
  });

  test('every invalid field is named', async () => {
    const request = createTestCustomer(getContext().agent.api, {
      name: 'A',
      mobile: '12345',
      email: 'asha',
    });

    await expect(request).rejects.toMatchObject({
      code: 'validation_failed',
      details: { fields: { name: 'too_short', mobile: 'invalid', email: 'invalid' } },
    });
  });

  test('a duplicate number names the existing customer', async () => {
    const { api } = getContext().agent;
    const { id, mobile } = await createTestCustomer(api);

    await expect(createTestCustomer(api, { mobile })).rejects.toMatchObject({
      code: 'duplicate_mobile',
      details: { customer_id: id },
    });
  });

  test('empty text clears an optional field and leaves the others', async () => {
    const { api } = getContext().agent;
    const { id, updated_at } = await createTestCustomer(api, { city: 'Pune', loyalty_id: 'LY-1' });

    expect(await api.updateCustomer(id, { updated_at, city: '' })).toMatchObject({
      city: null,
      loyalty_id: 'LY-1',
    });
  });

  test('an edit from an old version is stale_update', async () => {
    const { api } = getContext().agent;
    const { id, updated_at } = await createTestCustomer(api);
    await api.updateCustomer(id, { updated_at, city: 'Pune' });

    await expect(api.updateCustomer(id, { updated_at, city: 'Kochi' })).rejects.toMatchObject({
      code: 'stale_update',
    });
  });

  test('the history holds my store’s closed cases and counts', async () => {
    const { agent, outsider } = getContext();
    const { id, customer_id } = await createTestCase(agent.api);
    await moveTestCase(agent.api, id, 'closed');
    await createTestCase(agent.api, { customer_id });
    await createTestCase(outsider.api, { customer_id });

    expect(await agent.api.getCustomerHistory(customer_id)).toMatchObject({
      items: [{ id }],
      open_count: 1,
      closed_count: 1,
    });
  });
});
