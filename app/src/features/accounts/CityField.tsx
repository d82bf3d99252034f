import type { CityOption } from '@pov/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useApiQuery } from '../../api/queries';
import { ErrorText } from '../../ui/ErrorText';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useSheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing } from '../../ui/theme';
import { CitySearch } from './CitySearch';
import { LocateCityButton } from './LocateCityButton';

interface CityFieldProps {
  city: CityOption | null;
  error?: string | null;
  /** For sign-up, when the server does not know the user's age yet. */
  isAdult?: boolean;
  onChange: (city: CityOption) => void;
}

export function CityField({ city, error, isAdult, onChange }: CityFieldProps) {
  const styles = useStyles();
  const { showSheet, closeSheet } = useSheet();
  const user = useApiQuery('getMe', undefined, { enabled: false }).data;
  // Teens are never asked for their location.
  const offersLocation = user ? !user.isTeen : isAdult;

  function selectCity(selectedCity: CityOption): void {
    closeSheet();
    onChange(selectedCity);
  }

  return (
    <Column gap="xs">
      <Text variant="label">City</Text>
      <Column style={styles.frame}>
        <ListRow
          icon={MapPin}
          label={city?.label ?? 'Choose your city'}
          color={city ? 'text' : 'muted'}
          onPress={() => showSheet('Your city', <CitySearch onSelect={selectCity} />)}
        />
      </Column>
      <ErrorText message={error} />
      {offersLocation && <LocateCityButton key={city?.id} onFound={onChange} />}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
}));
