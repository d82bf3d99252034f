import { createRoot } from 'react-dom/client';
import { Appearance } from 'react-native';
import { App } from '../../app/src/App';
import { createPreviewDevice } from './device/createPreviewDevice';

/** Phones with different ids share nothing, although they share this origin. */
const phoneId = new URLSearchParams(location.search).get('id') ?? '1';
const container = document.getElementById('root') as HTMLElement;

// On a phone, a hidden view also leaves the keyboard's focus order. A browser needs `inert` for that.
new MutationObserver(() => {
  for (const element of container.querySelectorAll<HTMLElement>('div[aria-hidden], div[inert]')) {
    element.inert =
      element.ariaHidden === 'true' &&
      element.querySelector('[tabindex], input, textarea') !== null;
  }
}).observe(container, { subtree: true, childList: true, attributeFilter: ['aria-hidden'] });

// Chromium drops a media query's change event if `matches` is read between the change and the next
// frame, which any render would do through `Appearance`. Only its own listener reads this query.
const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
function applyColorScheme(): void {
  Appearance.setColorScheme(darkSchemeQuery.matches ? 'dark' : 'light');
}
darkSchemeQuery.addEventListener('change', applyColorScheme);
applyColorScheme();

createRoot(container).render(
  <App device={createPreviewDevice(phoneId)} serverUrl={location.origin} />,
);
