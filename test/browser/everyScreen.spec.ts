import { test } from './support';
import { tourMe, tourSignIn } from './tours/account';
import { tourCodePreviews, tourExchange } from './tours/exchange';
import { tourMerge, tourPeople } from './tours/people';
import { tourHereNow, tourShops } from './tours/shops';
import { createTourDriver } from './tours/tour';

const TOURS = {
  'Sign-in': tourSignIn,
  People: tourPeople,
  Merge: tourMerge,
  Shops: tourShops,
  'Here now': tourHereNow,
  Exchange: tourExchange,
  'Code previews': tourCodePreviews,
  Me: tourMe,
};

const DEVICES = [
  { language: 'en', width: 390, height: 844 },
  { language: 'ja', width: 320, height: 568 },
] as const;

for (const device of DEVICES) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${name} is accessible in ${device.language} at ${device.width} pt`, async ({
      openPhone,
      server,
    }, testInfo) => {
      const session =
        tour === tourSignIn ? { signedIn: false } : { account: await server.showcase() };
      // A reminder that fired at 09:00 would cover the screen.
      const phone = await openPhone({ ...device, ...session, switches: ['denyNotifications'] });
      for await (const screen of tour(createTourDriver(phone, server, device.language))) {
        await test.step(screen, () => phone.expectAccessible());
        await phone.page.screenshot({ path: testInfo.outputPath(`${screen}.png`) });
      }
    });
  }
}
