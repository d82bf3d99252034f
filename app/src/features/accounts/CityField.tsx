import type { CityOption } from '@pov/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { ErrorText } from '../../ui/ErrorText';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useSheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { createStyles, radii, spacing } from '../../ui/theme';
import { CitySearch } from './CitySearch';

interface CityFieldProps {
  city: CityOption | null;
  error?: string | null;
  onChange: (city: CityOption) => void;
}

export function CityField({ city, error, onChange }: CityFieldProps) {
  const styles = useStyles();
  const { showSheet, closeSheet } = useSheet();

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
