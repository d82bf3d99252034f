import { limits } from '@pov/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiPages } from '../../api/queries';
import { TextField } from '../../ui/TextField';

/** A shorter list fits on the screen, and needs no search field. */
const minSearchableCount = 6;

/** The user's friends, and the field that filters them. `searchField` is false for a short list. */
export function useFriendSearch() {
  const [searchText, setSearchText] = useState('');
  const query = useApiPages(
    'listFriends',
    { q: searchText },
    { placeholderData: keepPreviousData },
  );
  // The last search's results stay on screen until the cleared search has loaded.
  const isSearching = searchText !== '' || query.isPlaceholderData;
  const isLongList = (query.data?.pages[0]?.items.length ?? 0) >= minSearchableCount;

  const searchField = (isSearching || isLongList) && (
    <TextField
      hidesLabel
      label="Search friends"
      placeholder="Search friends"
      value={searchText}
      onChangeText={setSearchText}
      maxLength={limits.displayNameLength}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
    />
  );
  return { query, isSearching, searchField };
}
