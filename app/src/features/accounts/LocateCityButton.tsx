import type { CityOption } from '@pov/contract';
import { findCityAt } from '@pov/contract/cities';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { Device } from '../../device/Device';
import { useDevice } from '../../device/DeviceContext';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Text } from '../../ui/Text';

/** The coordinates never leave this function. Its errors' messages are for the user. */
async function locateCity({ permissions, locator }: Device): Promise<CityOption> {
  if ((await permissions.requestPermission('location')) !== 'granted')
    throw new Error('Location access is off. Choose your city from the list.');
  const city = await locator.getCoarseLocation().then(findCityAt, () => null);
  if (!city) throw new Error("Couldn't find your city. Choose it from the list.");
  return { id: city.id, label: city.label };
}

export function LocateCityButton({ onFound }: { onFound: (city: CityOption) => void }) {
  const device = useDevice();
  const locating = useMutation({
    mutationFn: () => locateCity(device),
    meta: { showsOwnError: true },
  });
  return (
    <>
      <Button
        isCompact
        variant="plain"
        icon={LocateFixed}
        label="Use my location"
        isBusy={locating.isPending}
        onPress={() => locating.mutate(undefined, { onSuccess: (city) => onFound(city) })}
      />
      <ErrorText message={locating.error?.message} />
      <Text variant="caption" color="muted" isCentered>
        Your phone finds the city. Your location is never sent.
      </Text>
    </>
  );
}
