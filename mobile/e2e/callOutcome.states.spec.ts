import { expect, test } from './support/fixtures';
import { createTestCase } from '../../dev/testing/testData';

test('question after a call', async ({ page, phone, agent, checkScreenState }) => {
  await createTestCase(agent.api);
  await phone.signIn(agent);
  await page.getByRole('button', { name: 'Call Asha Rao' }).click();
  await phone.pressSystemButton('End call');
  await expect(page.getByText('How did the call go?')).toBeVisible();
  await checkScreenState('call-outcome/question');
});
