import { randomUUID } from 'node:crypto';

import type { RunSql } from './database';
import type { Product, Profile, Role } from '../../mobile/src/domain/models';

export type Store = Profile['store'];

export interface Login {
  email: string;
  password: string;
}

export interface StaffAccount extends Login {
  profile: Profile;
}

interface StaffFields {
  store: Store;
  displayName: string;
  role: Role;
  isActive?: boolean;
}

/** The minimum, which keeps sign-in fast in tests. */
const bcryptCost = 4;

/** Inserts a row with a new id. The keys of `fields` are column names. */
export async function insertRow<Fields extends object>(
  runSql: RunSql,
  tableName: string,
  fields: Fields,
): Promise<Fields & { id: string }> {
  const row = { id: randomUUID(), ...fields };
  const columnNames = Object.keys(row);
  const placeholders = columnNames.map((_, index) => `$${index + 1}`);
  await runSql(
    `INSERT INTO ${tableName} (${columnNames.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
  return row;
}

export function insertStore(runSql: RunSql, fields: Partial<Store> = {}): Promise<Store> {
  return insertRow(runSql, 'stores', {
    code: randomUUID().slice(0, 8).toUpperCase(),
    name: 'Indiranagar',
    city: 'Bengaluru',
    time_zone: 'Asia/Kolkata',
    ...fields,
  });
}

export function insertProduct(runSql: RunSql, fields: Partial<Product> = {}): Promise<Product> {
  return insertRow(runSql, 'products', {
    sku: 'MIX750',
    ean: '8901234567890',
    name: 'Mixer grinder 750 W',
    mrp: '3499.00',
    ...fields,
  });
}

/** Inserts an account that is linked to no store, and returns its id. */
export async function insertAccount(runSql: RunSql, { email, password }: Login): Promise<string> {
  const id = randomUUID();
  await runSql(
    `INSERT INTO accounts (id, email, password_hash) VALUES ($1, $2, crypt($3, gen_salt('bf', $4)))`,
    [id, email, password, bcryptCost],
  );
  return id;
}

export async function insertStaff(
  runSql: RunSql,
  login: Login,
  { store, displayName, role, isActive = true }: StaffFields,
): Promise<StaffAccount> {
  const row = await insertRow(runSql, 'staff_profiles', {
    id: await insertAccount(runSql, login),
    store_id: store.id,
    display_name: displayName,
    role,
    active: isActive,
  });
  return { ...login, profile: { ...row, email: login.email, store } };
}
