import { faults, startFaultProxy, type Fault } from './faultProxy';
import { startHeadlessApp } from './headlessApp';
import { startTestServer, type TestServer } from '../testing/testServer';

const refreshFaults: Fault[] = [];

let server: TestServer;
let proxy: Awaited<ReturnType<typeof startFaultProxy>>;

beforeAll(async () => {
  server = await startTestServer();
  proxy = await startFaultProxy(server.url, (path) =>
    path === '/auth/refresh' ? refreshFaults.shift() : undefined,
  );
});

afterAll(async () => {
  proxy.stopProxy();
  await server.stopServer();
});

test.each(faults)('a refresh that meets %s leaves the user signed in', async (fault) => {
  const staff = await server.createStaff(await server.createStore(), 'Kavya Iyer');
  const app = await startHeadlessApp(server.createCrmServer(proxy.url), staff, server.directory);
  refreshFaults.push(fault);
  await app.restartApp();
  await expect(app.getSession().api.getProfile()).rejects.toThrow();

  await app.restartApp();

  expect(await app.getSession().api.getProfile()).toEqual(staff.profile);
});
