import { describeContract } from './backends';
import { addDays, convertToZonedTime } from '../../mobile/src/domain/calendarDate';
import type { CaseQuery } from '../../mobile/src/services/api/CrmApi';
import { createTestCase, createTestCustomer, moveTestCase } from '../testing/testData';

const today = convertToZonedTime(Date.now(), 'Asia/Kolkata').date;

describeContract((getContext) => {
  async function createVariedCases() {
    const { agent, colleague } = getContext();
    const customer = await createTestCustomer(agent.api, { name: 'आशा राव' });
    const dueCase = await createTestCase(agent.api, { title: '50% off', type: 'request' });
    await agent.api.updateCase(dueCase.id, {
      updated_at: dueCase.updated_at,
      follow_up_date: today,
    });
    const heldCase = await createTestCase(colleague.api, {
      title: 'Kettle',
      customer_id: customer.id,
    });
    await moveTestCase(colleague.api, heldCase.id, 'on_hold');
    await moveTestCase(agent.api, (await createTestCase(agent.api)).id, 'closed');
  }

  test.each<[Partial<CaseQuery>, string[]]>([
    [{}, ['Kettle', '50% off']],
    [{ scope: 'mine' }, ['50% off']],
    [{ types: ['request', 'enquiry'] }, ['50% off']],
    [{ types: [], statuses: ['on_hold'] }, ['Kettle']],
    [{ from: addDays(today, -7), to: addDays(today, -1) }, []],
    [{ isFollowUpDue: true }, ['50% off']],
    [{ searchText: 'KETT' }, ['Kettle']],
    [{ searchText: 'आशा' }, ['Kettle']],
    [{ searchText: '%' }, ['50% off']],
  ])('the query %j lists %j', async (query, expectedTitles) => {
    await createVariedCases();

    const { items } = await getContext().agent.api.listCases({ scope: 'store', ...query });

    expect(items.map(({ title }) => title)).toEqual(expectedTitles);
  });

  test('counts cover the open cases', async () => {
    await createVariedCases();

    expect(await getContext().agent.api.countCases('store')).toEqual({
      total: 2,
      new: 1,
      in_progress: 0,
      on_hold: 1,
      resolved: 0,
      follow_up_due: 1,
    });
  });

  test('page 2 repeats no row after a case is created', async () => {
    const { api } = getContext().agent;
    const { id: oldestCaseId, customer_id } = await createTestCase(api);
    for (let index = 0; index < 30; index += 1) await createTestCase(api, { customer_id });
    const firstPage = await api.listCases({ scope: 'store' });
    await createTestCase(api, { customer_id });

    const secondPage = await api.listCases({ scope: 'store' }, firstPage.next_cursor ?? '');

    expect(secondPage).toMatchObject({ items: [{ id: oldestCaseId }], next_cursor: null });
  });

  test('a case is found by its number without the prefix', async () => {
    const { api } = getContext().agent;
    const created = await createTestCase(api);

    expect(await api.getCaseByNumber(created.case_number.replace(/^C-0*/, ''))).toEqual(created);
  });

  test('another store’s case is not_found', async () => {
    const { agent, outsider } = getContext();
    const { id } = await createTestCase(agent.api);

    await expect(outsider.api.getCase(id)).rejects.toMatchObject({ code: 'not_found' });
  });

  test.each([
    ['agent', { can_edit: true, can_reassign: false }],
    ['manager', { can_edit: true, can_reassign: true }],
    ['colleague', { can_edit: false, can_reassign: false, allowed_statuses: [] }],
  ] as const)('the %s sees the agent’s case with %j', async (reader, expectedPermissions) => {
    const context = getContext();
    const { id } = await createTestCase(context.agent.api);

    expect(await context[reader].api.getCase(id)).toMatchObject(expectedPermissions);
  });
});
