import { hasErrorCode } from '@pov/contract';
import type { RouteParams } from '../../navigation/routes';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { QueryView } from '../../ui/states';
import { useCurrentUser } from '../accounts/currentUser';
import { OpenRequestNotice } from '../pros/OpenRequestNotice';
import { useAskQuery } from './askCache';
import { AskCard } from './AskCard';
import { OwnAskDetail } from './OwnAskDetail';

export function AskScreen({ askId }: RouteParams['ask']) {
  const user = useCurrentUser();
  const query = useAskQuery(askId);
  if (query.data && query.data.ownerId === user.id && !hasErrorCode(query.error, 'not_found')) {
    return <OwnAskDetail ask={query.data} />;
  }
  return (
    <Screen title="Ask">
      <ScrollBody>
        {user.isPro && <OpenRequestNotice askId={askId} />}
        <QueryView query={query}>{(ask) => <AskCard ask={ask} />}</QueryView>
      </ScrollBody>
    </Screen>
  );
}
