import { buildLinkPath, type LinkName } from '@pov/contract';
import { useMutation } from '@tanstack/react-query';
import { useServerConnection } from '../../api/ApiContext';
import { useDevice } from '../../device/DeviceContext';

/** Returns the function that offers a link in the system's share sheet. A link grants no access. */
export function useShareLink(): (introduction: string, name: LinkName, parameter: string) => void {
  const { sharing } = useDevice();
  const { serverUrl } = useServerConnection();
  const { mutate } = useMutation({ mutationFn: (text: string) => sharing.shareText(text) });
  return (introduction, name, parameter) =>
    mutate(`${introduction} ${serverUrl}${buildLinkPath(name, parameter)}`);
}
