import { errors, formatCount, type ProRequest } from '@pov/contract';
import Inbox from 'lucide-react-native/icons/inbox';
import { useApiMutation, useApiQuery } from '../../api/queries';
import { useNavigation } from '../../navigation/navigation';
import type { RouteParams } from '../../navigation/routes';
import { Screen, ScrollBody } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useShowConfirmation } from '../../ui/dialogs';
import { InvalidFieldsHint } from '../../ui/InvalidFieldsHint';
import { EmptyState, QueryView } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { useAskQuery } from '../asks/askCache';
import { AskMenuButton } from '../asks/AskMenuButton';
import { AskPhotos } from '../asks/AskPhotos';
import { AnswerFields } from './AnswerFields';
import { ProRequestCard } from './ProRequestCard';
import { getNoteError, useAnswerDraft } from './useAnswerDraft';

export function ProAnswerScreen({ askId }: RouteParams['proAnswer']) {
  const { goBack } = useNavigation();
  const showToast = useShowToast();
  const showConfirmation = useShowConfirmation();
  const askQuery = useAskQuery(askId);
  const requestQuery = useApiQuery('listProRequests', { list: 'inbox', askId });
  const [draft, updateDraft] = useAnswerDraft(askId);
  const answering = useApiMutation('answerProRequest', {
    invalidates: ['pros'],
    onSuccess: () => showToast('Verdict sent.'),
  });
  const declining = useApiMutation('declineProRequest', { invalidates: ['pros'] });

  function sendAnswer({ id }: ProRequest): void {
    const { verdict, note } = draft;
    updateDraft({ isSubmitted: true });
    if (verdict === null || getNoteError(note) !== null) return;
    answering.mutate({ requestId: id, verdict, note }, { onSuccess: goBack });
  }

  function confirmDecline({ id, cost }: ProRequest): void {
    showConfirmation({
      title: 'Decline this request?',
      message: `They get their ${formatCount(cost, 'point')} back. It doesn't affect your Pro status.`,
      confirmLabel: 'Decline request',
      isDestructive: true,
      onConfirm: () => declining.mutate({ requestId: id }, { onSuccess: goBack }),
    });
  }

  const request = requestQuery.data?.items[0];
  if (!request) {
    return (
      <Screen title="Your verdict">
        <ScrollBody>
          <QueryView query={requestQuery}>
            {() => <EmptyState icon={Inbox} title={errors.pro_request_closed.message} />}
          </QueryView>
        </ScrollBody>
      </Screen>
    );
  }

  const footer = (
    <>
      {draft.isSubmitted && (
        <InvalidFieldsHint
          fieldErrors={{ verdict: draft.verdict === null, note: getNoteError(draft.note) }}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Decline"
          isBusy={declining.isPending}
          onPress={() => confirmDecline(request)}
        />
        <Button
          label="Send verdict"
          isBusy={answering.isPending}
          onPress={() => sendAnswer(request)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title="Your verdict"
      actions={askQuery.data && <AskMenuButton ask={askQuery.data} />}
      footer={footer}
    >
      <ScrollBody>
        <QueryView query={askQuery}>
          {(ask) => (
            <>
              <ProRequestCard request={request}>
                <Text variant="heading">{ask.question}</Text>
                <AskPhotos ask={ask} maxHeight={240} />
              </ProRequestCard>
              <AnswerFields ask={ask} />
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
