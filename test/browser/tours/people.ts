import type { Tour } from './tour';

export const tourPeople: Tour = async function* ({ strings, ...app }) {
  const { actions, controls, fields, forms, people, problems } = strings;
  await app.waitForText(people.views.kana);
  yield 'people';
  await app.tapRadio(people.views.shop);
  yield 'people-by-shop';
  await app.fillSearch('めがね 阪神');
  await app.waitForText('健ちゃん');
  yield 'people-search';
  await app.fillSearch('ぬぬぬ');
  await app.waitForText(people.search.none.title);
  yield 'people-search-empty';

  await app.fillSearch('建築士 がく');
  await app.tapRow('岳さん');
  await app.waitForText(people.detail.lastSeen);
  yield 'friend-detail';
  await app.tapButton(actions.more);
  await app.tapButton(strings.exchange.detach.title);
  await app.waitForText(strings.exchange.detach.consequence);
  yield 'detach-sheet';
  await app.closeSheet();
  await app.tapButton(forms.hiddenMemo.show);
  await app.waitForText(forms.hiddenMemo.none);
  yield 'friend-hidden-memo';
  await app.tapRow(people.encounters.all(7));
  await app.waitForText('隣の席で山の話になった');
  yield 'encounters';
  await app.tapButton(people.encounters.add);
  await app.waitForText(fields.note);
  yield 'encounter-edit';
  await app.tapRow(people.encounters.chooseShop);
  yield 'shop-picker';
  await app.fillSearch('ABC');
  await app.tapRow('酒場ABC');
  await app.tapButton(actions.save);
  await app.goBack();

  await app.tapButton(actions.edit);
  await app.waitForText(people.edit.followsNotice);
  yield 'friend-edit';
  await app.tapRow(fields.birthday);
  await app.waitForText(controls.knowYear);
  yield 'birthday-sheet';
  await app.closeSheet();
  await app.fillField(fields.reading, '山田');
  await app.tapButton(actions.save);
  await app.waitForText(problems.kanaOnly);
  yield 'friend-edit-invalid';
  await app.goBack();
  await app.waitForText(forms.discard.title);
  yield 'discard-sheet';
};

export const tourMerge: Tour = async function* ({ strings, ...app }) {
  const { actions, merge, people, tabs } = strings;
  await app.waitForText(people.views.kana);
  await app.openTab(tabs.me);
  await app.tapRow(merge.duplicates.title);
  await app.waitForText(merge.duplicates.subtitle);
  yield 'possible-duplicates';
  await app.goBack();

  await app.openTab(tabs.people);
  await app.fillSearch('がく 焼酎 とら');
  await app.tapRow('ガク');
  await app.tapButton(actions.more);
  await app.waitForText(actions.mergeWith);
  yield 'friend-menu';
  await app.tapRow(actions.mergeWith);
  await app.waitForText(merge.target.likely);
  yield 'merge-target';
  await app.tapRow('岳さん');
  await app.waitForText(merge.combined);
  yield 'merge';
  await app.tapButton(merge.confirm('岳さん'));

  await app.openTab(tabs.me);
  await app.tapRow(merge.deleted.title);
  await app.waitForText(merge.deleted.subtitle);
  yield 'recently-deleted';
};
