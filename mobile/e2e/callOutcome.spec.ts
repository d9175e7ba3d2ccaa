import { expect, test } from './support/fixtures';
import { createTestCase } from '../../dev/testing/testData';

test('an outcome recorded offline reaches the server on reconnection', async ({
  page,
  phone,
  agent,
}) => {
  const { id } = await createTestCase(agent.api);
  const callButton = page.getByRole('button', { name: 'Call Asha Rao' });
  await phone.signIn(agent);
  await callButton.waitFor();
  await phone.setOnline(false);
  await callButton.click();
  await phone.pressSystemButton('End call');

  await page.getByRole('button', { name: 'No answer' }).click();
  await phone.setOnline(true);

  await expect
    .poll(() => agent.api.getCase(id))
    .toMatchObject({ notes: [{ call_outcome: 'no_answer' }], resolution_note_required: true });
});
