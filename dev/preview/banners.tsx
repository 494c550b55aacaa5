// Banners over the app: its notifications, and the apps that it would open.

import { createRoot } from 'react-dom/client';
import { SETTINGS_LINK } from '../phone/system';
import type { Tray } from '../phone/tray';

const SHOWN_FOR_MS = 8000;

export function showBanners(holder: Element, tray: Tray) {
  const root = createRoot(holder);
  const hide = () => root.render(null);
  let timer: number | undefined;

  function show(title: string, body: string, onTap?: () => void) {
    clearTimeout(timer);
    timer = window.setTimeout(hide, SHOWN_FOR_MS);
    root.render(
      <div className="banner" role="status" onClick={hide}>
        <button onClick={onTap}>
          <strong>{title}</strong> {body}
        </button>
        <button aria-label="Dismiss notification">×</button>
      </div>
    );
  }

  tray.onShow(notification =>
    show(notification.title, notification.body, () => tray.tap(notification))
  );

  return {
    showLink: (url: string) =>
      url === SETTINGS_LINK
        ? show('A phone would open Settings', 'Use the switches instead.')
        : show('A phone would open another app', url),
  };
}
