import { hasErrorCode } from '@pov/contract';
import type { RouteParams } from '../../navigation/routes';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { QueryView } from '../../ui/states';
import { useCurrentUserId } from '../accounts/currentUser';
import { useAskQuery } from './askCache';
import { AskCard } from './AskCard';
import { OwnAskDetail } from './OwnAskDetail';

export function AskScreen({ askId }: RouteParams['ask']) {
  const userId = useCurrentUserId();
  const query = useAskQuery(askId);
  if (query.data && query.data.ownerId === userId && !hasErrorCode(query.error, 'not_found')) {
    return <OwnAskDetail ask={query.data} />;
  }
  return (
    <Screen title="Ask">
      <ScrollBody>
        <QueryView query={query}>{(ask) => <AskCard ask={ask} />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}
