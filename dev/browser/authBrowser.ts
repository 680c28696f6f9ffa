import type { AuthBrowser } from '../../src/device/authBrowser';
import { element } from './element';
import { RETURN_PATH } from './names';

const returnUrl = location.origin + RETURN_PATH;

/** A sheet over the app, as a phone shows. It closes when its page comes back to our origin. */
export const framedAuthBrowser: AuthBrowser = {
  returnUrl,
  open: (url) =>
    new Promise((resolve) => {
      const finish = (returned?: string): void => {
        sheet.remove();
        resolve(returned);
      };
      const frame = element('iframe', { title: 'Sign-in browser', src: url });
      frame.onload = () => {
        const address = frame.contentDocument?.URL;
        if (address?.startsWith(returnUrl)) finish(address);
      };
      const close = element('button', { onclick: () => finish() }, 'Close browser');
      const sheet = element('section', { className: 'auth-browser' }, close, frame);
      document.body.append(sheet);
    }),
};
