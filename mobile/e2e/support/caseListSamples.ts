import { createTestCase, createTestCustomer } from '../../../dev/testing/testData';
import type { TestServer, TestStaff } from '../../../dev/testing/testServer';

const sampleCases = [
  ['Home delivery for study table', 'Neha Joshi', 'request', 'resolved', 4, null],
  ['Charged twice at billing counter', 'Joseph Mathew', 'complaint', 'in_progress', 3, -2],
  ['Loyalty points missing from bill', 'Priya Venkataraman', 'enquiry', 'on_hold', 1, 0],
  ['Exchange kurta for size L', 'Imran Sheikh', 'request', 'in_progress', 0, null],
  ['Mixer jar cracked on first use', 'Asha Rao', 'complaint', 'new', 0, null],
] as const;

export const longestName =
  'Venkatanarasimha Rajuvaripeta Subrahmanya Chandrasekhara Ramakrishna Iyengar Rao';

const longestTitle =
  'Front-loading washing machine was delivered with a dented door and a missing inlet hose, and the installer has not come.';

/** Creates five cases that cover every type, open status and follow-up state. */
export async function createSampleCases(
  server: TestServer,
  complaintAssignee: TestStaff,
  otherAssignee = complaintAssignee,
): Promise<void> {
  for (const [title, name, type, status, ageInDays, daysUntilFollowUp] of sampleCases) {
    const { api } = type === 'complaint' ? complaintAssignee : otherAssignee;
    const customer = await createTestCustomer(api, { name });
    const priority = status === 'new' ? 'high' : 'medium';
    const { id } = await createTestCase(api, { title, type, priority, customer_id: customer.id });
    await server.runSql(
      `UPDATE cases SET status = $2, created_at = now() - make_interval(days => $3),
         follow_up_date = (now() AT TIME ZONE 'Asia/Kolkata')::date + $4::int
       WHERE id = $1`,
      [id, status, ageInDays, daysUntilFollowUp],
    );
  }
}

/** Creates an overdue, high-priority case whose title and customer name have the maximum length. */
export async function createLongestCase(server: TestServer, { api }: TestStaff): Promise<void> {
  const customer = await createTestCustomer(api, { name: longestName });
  const { id } = await createTestCase(api, {
    title: longestTitle,
    priority: 'high',
    customer_id: customer.id,
  });
  await server.runSql(
    `UPDATE cases SET status = 'in_progress', follow_up_date = current_date - 2 WHERE id = $1`,
    [id],
  );
}

export async function deactivateStaff(server: TestServer, { profile }: TestStaff): Promise<void> {
  await server.runSql('UPDATE staff_profiles SET active = false WHERE id = $1', [profile.id]);
}
