import { catalog } from './catalog';
import { complaints } from './complaints';
import { enquiries } from './enquiries';
import { insertCase } from './insertCase';
import { requests } from './requests';
import { demoPassword, demoStores, unlinkedEmail, type DemoStore } from './stores';
import { runWithConnection, type RunSql } from '../server/database';
import {
  insertAccount,
  insertProduct,
  insertRow,
  insertStaff,
  insertStore,
  type Store,
} from '../server/records';

/** Newest first, with the three types interleaved. */
const caseTemplates = [
  ...complaints.map((template, index) => ({ ...template, index, type: 'complaint' as const })),
  ...requests.map((template, index) => ({ ...template, index, type: 'request' as const })),
  ...enquiries.map((template, index) => ({ ...template, index, type: 'enquiry' as const })),
].sort((first, second) => first.index - second.index);

/** Deactivated staff hold only cases of at least this age. */
const deactivationAgeIndex = 28;

function selectCyclically(ids: string[], index: number): string {
  const id = ids[index % ids.length];
  if (id === undefined) throw new Error('ids must not be empty');
  return id;
}

async function insertStoreStaff(runSql: RunSql, store: Store, staff: DemoStore['staff']) {
  const allIds: string[] = [];
  const activeIds: string[] = [];
  for (const { email, isDeactivated, ...member } of staff) {
    const login = { email, password: demoPassword };
    const { profile } = await insertStaff(runSql, login, {
      ...member,
      store,
      isActive: !isDeactivated,
    });
    allIds.push(profile.id);
    if (profile.active) activeIds.push(profile.id);
  }
  return { allIds, activeIds };
}

function buildCustomer(name: string, city: string, serialNumber: number) {
  const hasEmail = serialNumber % 3 !== 2 && /^[a-z ]+$/i.test(name);
  return {
    name,
    city,
    mobile: String(9_000_000_000 + serialNumber),
    email: hasEmail ? `${name.toLowerCase().replaceAll(' ', '.')}@example.com` : null,
    loyalty_id: serialNumber % 2 === 0 ? `TS-${serialNumber * 37}` : null,
  };
}

async function insertDemoStore(runSql: RunSql, demoStore: DemoStore, storeNumber: number) {
  const store = await insertStore(runSql, demoStore.store);
  const { allIds, activeIds } = await insertStoreStaff(runSql, store, demoStore.staff);

  const customerIds: string[] = [];
  for (const [index, name] of demoStore.customerNames.entries()) {
    const customer = await insertRow(runSql, 'customers', {
      ...buildCustomer(name, store.city, storeNumber * 10_000 + index),
      created_by: selectCyclically(activeIds, index),
      created_at: new Date(new Date().getFullYear() - 2, 0, 1 + index * 19),
    });
    customerIds.push(customer.id);
  }

  // Oldest first, so that case numbers increase with time.
  const templateEntries = [...caseTemplates.slice(0, demoStore.caseCount).entries()].reverse();
  for (const [ageIndex, template] of templateEntries) {
    await insertCase(runSql, {
      template,
      store,
      ageIndex,
      customerId: selectCyclically(customerIds, ageIndex),
      assigneeId: selectCyclically(ageIndex < deactivationAgeIndex ? activeIds : allIds, ageIndex),
    });
  }
}

/** Loads everything in one transaction. A database that has a store is left as it is. */
export function loadDemoData(databaseUrl: string): Promise<void> {
  return runWithConnection(databaseUrl, async (runSql) => {
    const existingStores = await runSql('SELECT id FROM stores LIMIT 1');
    if (existingStores.length > 0) return;

    await runSql('BEGIN');
    await insertAccount(runSql, { email: unlinkedEmail, password: demoPassword });
    for (const product of catalog) await insertProduct(runSql, product);
    for (const [index, demoStore] of demoStores.entries()) {
      await insertDemoStore(runSql, demoStore, index + 1);
    }
    await runSql('COMMIT');
  });
}
