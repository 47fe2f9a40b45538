import {
  chooseIdentity,
  expect,
  inviteNewContact,
  listDisplayedNotifications,
  openLink,
  test,
} from './support';

test('acceptance check 3: an invited client signs up with single sign-on, and the agent sees a member and gets a push', async ({
  stack,
  openPhone,
}) => {
  const agent = await stack.createAgent();
  const {inviteUrl} = await inviteNewContact(agent, {
    name: 'Nora L.',
    phone: '+12065550181',
  });
  const agentPage = await openPhone(agent);
  await expect(agentPage.getByText('Invited', {exact: true})).toBeVisible();
  const clientPage = await openPhone(undefined, {link: inviteUrl});
  await expect(
    clientPage.getByText(`${agent.user.name} invited you`),
  ).toBeVisible();

  await chooseIdentity(
    clientPage.getByRole('button', {name: 'Continue with single sign-on'}),
    'Nora Lindqvist',
  );

  await expect(
    clientPage.getByRole('textbox', {name: 'Full name'}),
  ).toHaveValue('Nora Lindqvist');
  await expect(clientPage.getByRole('textbox', {name: 'Email'})).toHaveValue(
    'nora.lindqvist@example.com',
  );
  await expect(clientPage.getByRole('textbox', {name: 'Phone'})).toHaveValue(
    '(206) 555-0181',
  );

  await clientPage.getByRole('button', {name: 'Create account'}).click();

  await expect(
    clientPage.getByRole('tab', {name: 'Feed', selected: true}),
  ).toBeVisible();
  await expect(agentPage.getByText('Member', {exact: true})).toBeVisible();
  await expect
    .poll(() => listDisplayedNotifications(agentPage))
    .toMatchObject([{type: 'invite_joined'}]);
});

test('the emailed reset link sets a new password and signs in', async ({
  stack,
  openPhone,
}) => {
  const {user} = await stack.createAgent();
  const findEmail = () =>
    stack.senders.email.messages.find(email => email.to === user.email);
  const page = await openPhone();
  await page.getByRole('button', {name: 'Forgot your password?'}).click();
  await page.getByRole('textbox', {name: 'Email'}).fill(user.email);
  await page.getByRole('button', {name: 'Send link'}).click();
  await expect.poll(findEmail).toBeDefined();

  await openLink(page, /http\S+/.exec(findEmail().text)[0]);
  await page
    .getByRole('textbox', {name: 'New password'})
    .fill('a brand new password');
  await page.getByRole('button', {name: 'Save and sign in'}).click();

  await expect(
    page.getByRole('tab', {name: 'Boards', selected: true}),
  ).toBeVisible();
});
