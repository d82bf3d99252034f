import type { CityOption } from '@pov/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useApiQuery } from '../../api/queries';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { QueryView } from '../../ui/states';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

export function CitySearch({ onSelect }: { onSelect: (city: CityOption) => void }) {
  const [searchText, setSearchText] = useState('');
  const hasSearchText = searchText.trim() !== '';
  const query = useApiQuery(
    'searchCities',
    { q: searchText },
    { enabled: hasSearchText, placeholderData: keepPreviousData },
  );
  // A full-height sheet keeps the field still while the results change.
  const { height } = useWindowDimensions();

  return (
    <Column gap="sm" style={{ minHeight: height }}>
      <TextField
        hidesLabel
        label="Search cities"
        placeholder="Search cities"
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        autoFocus
      />
      {hasSearchText && (
        <QueryView query={query}>
          {({ items }) => (
            <Column>
              {items.map((city) => (
                <ListRow key={city.id} isAction label={city.label} onPress={() => onSelect(city)} />
              ))}
            </Column>
          )}
        </QueryView>
      )}
      <Text variant="caption" color="muted">
        Can't find your town? Choose the nearest city. City names come from GeoNames (CC BY 4.0).
      </Text>
    </Column>
  );
}
