import { someone } from '../support/exchange';
import type { Tour } from './tour';

export const tourExchange: Tour = async function* ({ strings, ...app }) {
  const { exchange, tabs } = strings;
  await app.openTab(tabs.exchange);
  await app.waitForText('みっちゃん');
  yield 'exchange';
  await app.tapRow(exchange.tiles.myQr.title);
  await app.waitForText(exchange.myQr.hint);
  yield 'my-qr';
  await app.goBack();
  await app.tapRow(exchange.tiles.myId.title);
  await app.waitForText(exchange.myId.change);
  yield 'my-id';
  await app.goBack();
  await app.tapRow(exchange.tiles.scan.title);
  await app.waitForText(exchange.scan.hint);
  yield 'scan';
  await app.goBack();
  await app.tapRow('みっちゃん');
  await app.waitForText('梅酒');
  yield 'added-you';
};

export const tourCodePreviews: Tour = async function* ({ strings, phone, server, ...app }) {
  const { exchange, tabs } = strings;
  const peer = await someone(server, { nickname: 'けんちゃん', drinks: ['芋焼酎', 'ビール'] });
  const shopShare = await peer.api.shopShares.create({
    name: '酒場ABC',
    reading: 'さかばえーびーしー',
    address: '東京都新宿区新宿3-41-5 2F',
    phone: '03-0000-0001',
  });
  async function findId(shareId: string, expectedText: string) {
    await app.fillField(exchange.id, shareId);
    await app.tapButton(exchange.enterId.find);
    await app.waitForText(expectedText);
  }

  await app.openTab(tabs.exchange);
  await app.tapRow(exchange.tiles.enterId.title);
  await app.waitForText(exchange.enterId.hint);
  yield 'enter-id';
  await findId('AAAAAAAA', exchange.preview.nothing.title);
  yield 'code-not-found';
  await app.goBack();
  await findId(peer.profile.shareId, exchange.preview.maybeKnown.friends);
  yield 'profile-preview';
  await app.goBack();
  await findId(shopShare.shareId, exchange.preview.maybeKnown.shops);
  yield 'shop-preview';
  await app.tapButton(exchange.preview.mergeIntoNamed('酒場ABC'));
  await app.waitForText(strings.merge.stays);
  yield 'merge-shared-shop';
  await app.goBack();
  await app.goBack();
  await phone.goOffline();
  await findId('BBBBBBBB', exchange.preview.kept);
  yield 'code-offline';
};
