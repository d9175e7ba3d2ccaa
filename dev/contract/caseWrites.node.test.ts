import { randomUUID } from 'node:crypto';

import { describeContract } from './backends';
import type { LiveEvent } from '../../mobile/src/domain/models';
import { createTestCase, createTestCustomer, moveTestCase } from '../testing/testData';

describeContract((getContext) => {
  async function createCaseWithKey() {
    const { api } = getContext().agent;
    const request = {
      customer_id: (await createTestCustomer(api)).id,
      type: 'request',
      title: 'Exchange',
    } as const;
    const idempotencyKey = randomUUID();
    return { api, request, idempotencyKey, created: await api.createCase(request, idempotencyKey) };
  }

  test('a new case has its defaults', async () => {
    const { agent } = getContext();

    expect(await createTestCase(agent.api)).toMatchObject({
      status: 'new',
      category: 'General',
      priority: 'medium',
      assignee_id: agent.profile.id,
      resolution_note_required: true,
      notes: [],
    });
  });

  test('a repeated request returns the same case', async () => {
    const { api, request, idempotencyKey, created } = await createCaseWithKey();

    expect(await api.createCase(request, idempotencyKey)).toEqual(created);
  });

  test('a key reused with another body names the saved case', async () => {
    const { api, request, idempotencyKey, created } = await createCaseWithKey();

    await expect(
      api.createCase({ ...request, title: 'Refund' }, idempotencyKey),
    ).rejects.toMatchObject({
      code: 'idempotency_key_reused',
      details: { resource_id: created.id },
    });
  });

  test.each([
    ['in_progress', ['on_hold', 'resolved']],
    ['on_hold', ['in_progress', 'resolved']],
    ['resolved', ['closed', 'in_progress']],
    ['closed', []],
  ] as const)('a case that is %s may move to %j', async (status, expectedStatuses) => {
    const { api } = getContext().agent;

    const moved = await moveTestCase(api, (await createTestCase(api)).id, status);

    expect(moved.allowed_statuses.sort()).toEqual(expectedStatuses);
  });

  test('resolving writes the comment and then the status note', async () => {
    const { api } = getContext().agent;

    const { notes } = await moveTestCase(api, (await createTestCase(api)).id, 'resolved');

    expect(notes).toMatchObject([
      {
        kind: 'status_change',
        body: 'Status: new → resolved',
        from_status: 'new',
        to_status: 'resolved',
      },
      { kind: 'comment' },
    ]);
  });

  test.each([
    ['new', 'invalid_transition'],
    ['closed', 'invalid_transition'],
    ['resolved', 'note_required'],
  ] as const)('moving a new case to %s is %s', async (status, expectedCode) => {
    const { api } = getContext().agent;
    const { id } = await createTestCase(api);

    await expect(api.changeCaseStatus(id, { status }, randomUUID())).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  test('an edit of a closed case is case_closed', async () => {
    const { api } = getContext().agent;
    const { id, updated_at } = await moveTestCase(api, (await createTestCase(api)).id, 'closed');

    await expect(api.updateCase(id, { updated_at, title: 'Refund' })).rejects.toMatchObject({
      code: 'case_closed',
    });
  });

  test('an edit from an old version is stale_update', async () => {
    const { api } = getContext().agent;
    const { id, updated_at } = await createTestCase(api);
    await moveTestCase(api, id, 'on_hold');

    await expect(api.updateCase(id, { updated_at, title: 'Refund' })).rejects.toMatchObject({
      code: 'stale_update',
    });
  });

  test('an edit of a colleague’s case is forbidden', async () => {
    const { agent, colleague } = getContext();
    const { id, updated_at } = await createTestCase(colleague.api);

    await expect(agent.api.updateCase(id, { updated_at, title: 'Refund' })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('an agent may not reassign', async () => {
    const { agent, colleague } = getContext();
    const { id, updated_at } = await createTestCase(agent.api);

    await expect(
      agent.api.updateCase(id, { updated_at, assignee_id: colleague.profile.id }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a reassignment moves only the selected cases, each with a note', async () => {
    const { agent, colleague, manager } = getContext();
    const { id } = await createTestCase(agent.api);
    await createTestCase(agent.api);

    const result = await manager.api.reassignCases(
      { from_assignee_id: agent.profile.id, assignee_id: colleague.profile.id, case_ids: [id] },
      randomUUID(),
    );

    expect(result).toEqual({ reassigned_count: 1 });
    expect((await manager.api.getCase(id)).notes).toMatchObject([
      { kind: 'assignment', assignee_name: 'Rohit Verma' },
    ]);
  });

  test('the new assignee receives case_assigned', async () => {
    const { agent, manager } = getContext();
    const { id, updated_at } = await createTestCase(manager.api);

    const assignment = await new Promise<LiveEvent>((resolve, reject) => {
      agent.api.subscribeToEvents((event) => {
        if (event.type === 'ready')
          manager.api.updateCase(id, { updated_at, assignee_id: agent.profile.id }).catch(reject);
        if (event.type === 'case_assigned') resolve(event);
      });
    });

    expect(assignment).toEqual({ type: 'case_assigned', case_id: id });
  });
});
