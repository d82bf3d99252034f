import type { Ask } from '@pov/contract';
import { useApiPages } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import { Screen } from '../../navigation/Screen';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/PagedList';
import { Text } from '../../ui/Text';
import { useFirstPushPermissionRequest } from '../notifications/pushPermission';
import { SpendTiles } from '../points/SpendTiles';
import { AskVerdicts } from '../pros/AskVerdicts';
import { ReasonRow } from '../votes/ReasonRow';
import { AskMenuButton } from './AskMenuButton';
import { AskStatus } from './AskStatus';
import { DecideButton } from './DecideButton';
import { OpenToEveryoneButton } from './OpenToEveryoneButton';
import { OwnAskSummary } from './OwnAskSummary';

export function OwnAskDetail({ ask }: { ask: Ask }) {
  const { goBack } = useNavigation();
  const reasonsQuery = useApiPages('listReasons', { askId: ask.id });
  useFirstPushPermissionRequest();
  const wasLive = ask.liveAt !== null;
  const canDecide = ask.state === 'live' || ask.state === 'closed';

  return (
    <Screen
      title="Your ask"
      actions={
        <>
          <AskStatus ask={ask} showsSeconds />
          <AskMenuButton ask={ask} onDeleted={goBack} />
        </>
      }
      footer={canDecide && <DecideButton ask={ask} />}
    >
      <PagedList
        query={reasonsQuery}
        header={
          <Column gap="md">
            <OwnAskSummary ask={ask} />
            <SpendTiles ask={ask} />
            <AskVerdicts askId={ask.id} />
            {ask.state === 'live' && ask.audience === 'friends' && (
              <OpenToEveryoneButton ask={ask} />
            )}
            {wasLive && (
              <Text role="heading" variant="strong">
                Reasons
              </Text>
            )}
          </Column>
        }
        empty={wasLive ? <Text color="muted">No reasons yet. Only you will see them.</Text> : null}
        renderItem={({ item }) => <ReasonRow reason={item} />}
      />
    </Screen>
  );
}
