import { randomUUID } from 'node:crypto';

import { describeContract } from './backends';
import { createTestCase } from '../testing/testData';

describeContract((getContext) => {
  test('an email in any letter case signs in to its profile', async () => {
    const { backend, agent } = getContext();
    const server = backend.createCrmServer();

    const tokens = await server.createSession({
      email: ` ${agent.email.toUpperCase()} `,
      password: agent.password,
    });

    expect(await server.getProfile(tokens.access_token)).toEqual(agent.profile);
  });

  test('a wrong password is invalid_credentials', async () => {
    const { backend, agent } = getContext();

    const request = backend
      .createCrmServer()
      .createSession({ email: agent.email, password: randomUUID() });

    await expect(request).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  test('a revoked session is reported as rejected', async () => {
    const { backend, agent } = getContext();
    const server = backend.createCrmServer();
    const tokens = await server.createSession({ email: agent.email, password: agent.password });
    const onSessionRejected = jest.fn();
    const api = server.createApi({
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token,
      signal: new AbortController().signal,
      saveRefreshToken: jest.fn(),
      onSessionRejected,
    });

    await server.revokeSession(tokens.refresh_token);

    await expect(api.getProfile()).rejects.toMatchObject({ code: 'invalid_token' });
    expect(onSessionRejected).toHaveBeenCalledWith('invalid_token');
  });

  test('a wrong current password is a field error', async () => {
    const request = getContext().agent.api.changePassword({
      current_password: randomUUID(),
      new_password: randomUUID(),
    });

    await expect(request).rejects.toMatchObject({
      details: { fields: { current_password: 'incorrect' } },
    });
  });

  test('the staff list holds my store’s people by name', async () => {
    const staff = await getContext().agent.api.listStaff();

    expect(staff.map((member) => member.display_name)).toEqual([
      'Kavya Iyer',
      'Meera Nair',
      'Rohit Verma',
    ]);
  });

  test('the workload list starts with the busiest person', async () => {
    const { colleague, manager } = getContext();
    await createTestCase(colleague.api);

    const [busiest] = await manager.api.listWorkloads();

    expect(busiest).toMatchObject({
      id: colleague.profile.id,
      has_left: false,
      open_count: 1,
      overdue_count: 0,
    });
  });

  test('an agent may not read workloads', async () => {
    await expect(getContext().agent.api.listWorkloads()).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('every case type has the category General', async () => {
    const categories = await getContext().agent.api.listCategories();

    const types = categories.filter(({ name }) => name === 'General').map(({ type }) => type);
    expect(types.sort()).toEqual(['complaint', 'enquiry', 'request']);
  });
});
