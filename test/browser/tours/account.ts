import type { Tour } from './tour';

export const tourSignIn: Tour = async function* ({ strings, phone, server, ...app }) {
  const { auth, exchange, fields, people, shops, tabs } = strings;
  await app.waitForText(auth.or);
  yield 'sign-in';
  await app.fillField(fields.email, phone.account.email);
  await app.tapButton(auth.sendCode);
  await app.waitForText(auth.codeHint);
  yield 'sign-in-code';
  await app.fillField(auth.code, server.inbox.latestCode(phone.account.email)!);
  await app.waitForText(people.empty);
  yield 'people-empty';
  await app.openTab(tabs.shops);
  await app.waitForText(shops.empty.title);
  yield 'shops-empty';
  await app.openTab(tabs.exchange);
  await app.waitForText(exchange.nickname.title);
  yield 'exchange-nickname';
  await app.openTab(tabs.people);
  await app.tapButton(people.add);
  await app.waitForText(fields.drinks);
  yield 'friend-new';
};

export const tourMe: Tour = async function* ({ strings, ...app }) {
  const { account, actions, fields, me, profile, tabs } = strings;
  await app.openTab(tabs.me);
  await app.waitForText(me.sync.level);
  yield 'me';
  await app.tapButton(me.editProfile);
  await app.waitForText(fields.nickname);
  yield 'profile-edit';
  await app.goBack();

  const screens = [
    ['what-others-see', profile.othersSee, profile.caveat],
    ['memo-transfer', account.transfer.title, account.transfer.lead],
    ['sign-in-methods', account.methods.title, account.methods.lead],
    ['delete-account', account.deletion.title, account.deletion.final],
  ];
  for (const [name, rowTitle, expectedText] of screens) {
    await app.tapRow(rowTitle);
    await app.waitForText(expectedText);
    yield name;
    await app.goBack();
  }
  yield 'me-bottom';
  await app.tapButton(account.signOut.title);
  await app.waitForText(account.signOut.kept);
  yield 'sign-out-sheet';
  await app.closeSheet();
  await app.tapRow(strings.reminders.time);
  await app.waitForText(actions.done);
  yield 'reminder-time-sheet';
  await app.closeSheet();
  await app.tapRow(me.about.title);
  await app.waitForText(me.about.builtWith);
  yield 'about';
  await app.tapRow(me.privacy);
  yield 'privacy';
};
