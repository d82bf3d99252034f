import { listPageItems } from '../../api/pages';
import { useApiPages } from '../../api/queries';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { ProRequestCard } from './ProRequestCard';

/** The Pro requests about one of the user's own asks. */
export function AskVerdicts({ askId }: { askId: string }) {
  const query = useApiPages('listProRequests', { list: 'sent', askId });
  const requests = listPageItems(query.data);
  if (requests.length === 0) return null;
  return (
    <Column gap="sm">
      <Text role="heading" variant="strong">
        Pro verdicts
      </Text>
      {requests.map((request) => (
        <ProRequestCard key={request.id} request={request} />
      ))}
      {query.hasNextPage && (
        <Button
          variant="plain"
          label="Show earlier requests"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
}
