import { element } from './element';

const shade = element('div', { className: 'notifications', ariaLive: 'polite' });

/** Stays over the app until it is tapped or swiped away. */
export function showBanner(title: string, body: string, onTap?: () => void): void {
  const banner = element(
    'section',
    { className: 'notification', ariaLabel: 'Notification', onclick: () => banner.remove() },
    element('button', { onclick: onTap }, element('strong', {}, title), body),
    element('button', { ariaLabel: 'Swipe away' }, '×'),
  );
  shade.append(banner);
  document.body.append(shade);
}

export function clearBanners(): void {
  shade.replaceChildren();
}
