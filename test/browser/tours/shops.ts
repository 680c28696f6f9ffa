import { SHINJUKU } from '../../../dev/samples/shinjuku';
import { loadSampleVenues } from '../../../dev/venues/load';
import type { Tour } from './tour';

export const tourShops: Tour = async function* ({ strings, ...app }) {
  const { actions, exchange, fields, people, shops, tabs } = strings;
  await app.openTab(tabs.shops);
  await app.waitForText('酒場ABC');
  yield 'shops';
  await app.tapRow('酒場ABC');
  await app.waitForText(shops.regulars.title);
  yield 'shop-detail';
  await app.tapButton(shops.tonight.checkIn);
  await app.waitForText(shops.tonight.here);
  yield 'shop-detail-checked-in';
  await app.tapRow('源さん');
  await app.waitForText(fields.role);
  yield 'staff-edit';
  await app.goBack();
  await app.tapButton(shops.detail.share);
  await app.waitForText(exchange.shareShop.hint);
  yield 'share-shop';
  await app.goBack();
  await app.tapButton(actions.more);
  await app.tapButton(actions.delete);
  await app.waitForText(shops.remove.keep);
  yield 'shop-delete-sheet';
  await app.closeSheet();
  await app.openTab(tabs.people);
  await app.waitForText(people.tonight.title);
  yield 'people-checked-in';
};

export const tourHereNow: Tour = async function* ({ strings, phone, server, ...app }) {
  const { fields, hereNow, shops, tabs } = strings;
  await loadSampleVenues(server.db);
  await app.openTab(tabs.shops);
  await app.tapButton(hereNow.title);
  await app.waitForText(hereNow.noPosition.denied);
  yield 'here-now-denied';
  await app.goBack();

  await phone.moveTo(SHINJUKU);
  await app.tapButton(hereNow.title);
  await app.waitForText(hereNow.headings.own);
  yield 'here-now';
  await phone.goOffline();
  await app.fillSearch('ほろよい');
  await app.waitForText(hereNow.offline.title);
  yield 'here-now-offline';
  await phone.goOnline();
  await app.tapRow('ほろよい提灯');
  await app.waitForText(fields.address);
  yield 'shop-edit';
  await app.goBack();
  await app.goBack();

  await app.tapButton(shops.add);
  await app.fillField(fields.shopName, 'さか');
  await app.waitForText(shops.lookup.found);
  yield 'shop-lookup';
};
