import { deactivateStaff } from './support/caseListSamples';
import { expect, test } from './support/fixtures';
import { createNumberedCases } from '../../dev/testing/caseListData';

test('a manager reassigns the 40 cases of a deactivated person in 6 taps', async ({
  page,
  phone,
  server,
  agent,
  colleague,
  manager,
}) => {
  const cases = await createNumberedCases(colleague.api, 40);
  await deactivateStaff(server, colleague);
  await phone.signIn(manager);

  await page.getByRole('button', { name: 'Team workload' }).click();
  await page.getByRole('button', { name: 'Rohit Verma' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Reassign 40 cases' }).click();
  await page.getByRole('radio', { name: 'Kavya Iyer' }).click();
  await page.getByRole('button', { name: 'Reassign', exact: true }).click();

  await expect(page.getByText('Rohit Verma has no open cases at this store.')).toBeVisible();
  for (const { id } of cases) {
    expect(await agent.api.getCase(id)).toMatchObject({
      assignee_id: agent.profile.id,
      notes: [{ kind: 'assignment' }],
    });
  }
});

test('a manager reassigns only the selected cases', async ({
  page,
  phone,
  agent,
  colleague,
  manager,
}) => {
  await createNumberedCases(colleague.api, 3);
  await phone.signIn(manager);
  await page.getByRole('button', { name: 'Team workload' }).click();
  await page.getByRole('button', { name: 'Rohit Verma' }).click();

  await page.getByRole('checkbox', { name: 'Case 1' }).click();
  await page.getByRole('checkbox', { name: 'Case 3' }).click();
  await page.getByRole('button', { name: 'Reassign 2 cases' }).click();
  await page.getByRole('radio', { name: agent.profile.display_name }).click();
  await page.getByRole('button', { name: 'Reassign', exact: true }).click();

  await expect(page.getByRole('checkbox')).toHaveText([/Case 2/]);
});
