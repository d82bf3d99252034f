import type { Links } from '../../../app/src/device/links';

function openLinkChannel(phoneId: string): BroadcastChannel {
  return new BroadcastChannel(`links:${phoneId}`);
}

/** Acts as if `url` had been tapped on that phone. */
export function sendLinkToPhone(phoneId: string, url: string): void {
  const channel = openLinkChannel(phoneId);
  channel.postMessage(url);
  channel.close();
}

export function createLinks(phoneId: string): Links {
  return {
    getInitialUrl: () => Promise.resolve(new URLSearchParams(location.search).get('link')),
    addUrlListener(listener) {
      const channel = openLinkChannel(phoneId);
      channel.onmessage = ({ data }) => listener(String(data));
      return () => channel.close();
    },
    openInBrowser: (url) => Promise.resolve(void open(url)),
  };
}
