import { catalog } from './catalog';
import { loadDemoData } from './loadDemoData';
import { demoPassword, unlinkedEmail } from './stores';
import type { CrmApi } from '../../mobile/src/services/api/CrmApi';
import { startTestServer, type TestServer } from '../testing/testServer';

let server: TestServer;
let managerApi: CrmApi;

beforeAll(async () => {
  server = await startTestServer();
  await loadDemoData(server.databaseUrl);
  managerApi = await server.signIn({ email: 'meera@tillside.test', password: demoPassword });
});

afterAll(() => server.stopServer());

test('a second load adds no cases', async () => {
  await loadDemoData(server.databaseUrl);

  expect(await server.runSql('SELECT id FROM cases')).toHaveLength(80);
});

test('the first store has more than one page of open cases', async () => {
  const firstPage = await managerApi.listCases({ scope: 'store' });

  expect(firstPage.next_cursor).toEqual(expect.any(String));
});

test.each(catalog)('the server finds $sku by its printed code', async ({ sku, ean }) => {
  expect(await managerApi.lookUpProduct(ean ?? sku)).toMatchObject({ sku });
});

test('9876543210 is free for a new customer', async () => {
  expect(await managerApi.findCustomerByMobile('9876543210')).toBeNull();
});

test('the unlinked account is refused with no_store', async () => {
  const signIn = server.signIn({ email: unlinkedEmail, password: demoPassword });

  await expect(signIn).rejects.toMatchObject({ code: 'no_store' });
});

test('a deactivated staff member still holds open cases', async () => {
  const assignees = await server.runSql(
    `SELECT DISTINCT display_name FROM cases JOIN staff_profiles staff ON staff.id = assignee_id
     WHERE NOT active AND status <> 'closed'`,
  );

  expect(assignees).toEqual([{ display_name: 'Sanjay Gowda' }]);
});

test('every case has a category of its type', async () => {
  const unknownCategories = await server.runSql(
    'SELECT type, category FROM cases EXCEPT SELECT type, name FROM case_categories',
  );

  expect(unknownCategories).toEqual([]);
});

test('no note is dated in the future', async () => {
  expect(await server.runSql('SELECT body FROM case_notes WHERE created_at > now()')).toEqual([]);
});
