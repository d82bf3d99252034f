import { useQuery } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { useAppStateChange } from '../../api/useAppStateChange';
import { useDevice } from '../../device/DeviceContext';
import type { PhotoSource } from '../../device/photos';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

function describeAccess({ camera, library }: Record<PhotoSource, boolean>): string | null {
  if (camera && library) return null;
  if (library) return 'Camera access is off. You can choose a photo from your library instead.';
  if (camera) return 'Photo library access is off. You can take a photo instead.';
  return 'Camera and photo library access are both off. Turn one on in Settings to add a photo.';
}

interface PhotoSourceMenuProps {
  /** The sources whose permission the user has just refused. */
  refusedSources: PhotoSource[];
  onChoose: (source: PhotoSource) => void;
}

/** Offers the sources that the permissions allow, and checks again on return from Settings. */
export function PhotoSourceMenu({ refusedSources, onChoose }: PhotoSourceMenuProps) {
  const { permissions } = useDevice();

  async function isAvailable(source: PhotoSource): Promise<boolean> {
    const status = await permissions.checkPermission(source);
    return status === 'granted' || (status === 'denied' && !refusedSources.includes(source));
  }

  const { data: access, refetch } = useQuery({
    queryKey: ['photoAccess', { refusedSources }],
    queryFn: async () => ({
      camera: await isAvailable('camera'),
      library: await isAvailable('library'),
    }),
    initialData: {
      camera: !refusedSources.includes('camera'),
      library: !refusedSources.includes('library'),
    },
    gcTime: 0,
  });
  useAppStateChange((isActive) => isActive && refetch());
  const explanation = describeAccess(access);
  useAnnouncement(explanation);

  return (
    <>
      {explanation !== null && <Text color="muted">{explanation}</Text>}
      <Column>
        {access.camera && (
          <ListRow isAction icon={Camera} label="Take a photo" onPress={() => onChoose('camera')} />
        )}
        {access.library && (
          <ListRow
            isAction
            icon={Images}
            label="Choose from library"
            onPress={() => onChoose('library')}
          />
        )}
        {explanation !== null && (
          <ListRow
            icon={Settings}
            label="Open settings"
            onPress={() => permissions.openSettings()}
          />
        )}
      </Column>
    </>
  );
}
