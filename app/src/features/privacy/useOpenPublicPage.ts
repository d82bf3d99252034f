import { publicPages, type PublicPageName } from '@pov/contract';
import { useMutation } from '@tanstack/react-query';
import { useServerConnection } from '../../api/ApiContext';
import { useDevice } from '../../device/DeviceContext';

/** A failure shows as a toast: parental controls can leave a phone without a browser. */
export function useOpenPublicPage(): (name: PublicPageName) => void {
  const { links } = useDevice();
  const { serverUrl } = useServerConnection();
  return useMutation({
    mutationFn: (name: PublicPageName) => links.openInBrowser(serverUrl + publicPages[name].path),
  }).mutate;
}
