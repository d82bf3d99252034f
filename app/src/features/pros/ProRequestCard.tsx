import { formatCount, voteLabels, type Profile, type ProRequest } from '@pov/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useServerTime } from '../../api/useServerTime';
import { useShowMenu } from '../../ui/dialogs';
import { formatDuration, formatTimeAgo } from '../../ui/durations';
import { IconButton } from '../../ui/IconButton';
import { Card, Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useCurrentUserId } from '../accounts/currentUser';
import { PersonRow } from '../accounts/PersonRow';
import { useSafetyActions } from '../moderation/useSafetyActions';

function describeState({ state, cost, createdAt, expiresAt }: ProRequest, nowMs: number): string {
  const refund = `${formatCount(cost, 'point')} refunded`;
  switch (state) {
    case 'open':
      return `${formatDuration(Date.parse(expiresAt) - nowMs)} left to answer`;
    case 'answered':
      return `Asked ${formatTimeAgo(nowMs - Date.parse(createdAt)).toLowerCase()}`;
    case 'expired':
      return `Expired · ${refund}`;
    case 'refunded':
      return `No verdict · ${refund}`;
  }
}

function NoteMenuButton({ requestId, pro }: { requestId: string; pro: Profile }) {
  const showMenu = useShowMenu();
  const buildSafetyActions = useSafetyActions();
  const title = `${pro.displayName}'s note`;
  const target = { targetType: 'proNote', targetId: requestId, author: pro } as const;
  return (
    <IconButton
      icon={Ellipsis}
      color="muted"
      label={`Options for ${title}`}
      onPress={() => showMenu(title, buildSafetyActions(target))}
    />
  );
}

interface ProRequestCardProps {
  request: ProRequest;
  /** Shown between the other user's name and the verdict. */
  children?: ReactNode;
}

/** A request as its asker or its Pro sees it: the other user, its state and any verdict. */
export function ProRequestCard({ request, children }: ProRequestCardProps) {
  const isAsker = useCurrentUserId() === request.askerId;
  const stateText = describeState(request, useServerTime(60_000));
  const { verdict, note } = request;
  const person = isAsker ? request.pro : request.asker;

  return (
    <Card gap="sm">
      {person ? (
        <PersonRow person={person} detail={stateText}>
          {isAsker && note !== null && <NoteMenuButton requestId={request.id} pro={person} />}
        </PersonRow>
      ) : (
        <Column>
          <Text variant="strong">Pro request</Text>
          <Text variant="caption" color="muted">
            {stateText}
          </Text>
        </Column>
      )}
      {children}
      {verdict !== null && (
        <Column gap="xs">
          <Text variant="heading" color="accent">
            Verdict: {voteLabels[verdict]}
          </Text>
          {note !== null && <Text>{note}</Text>}
        </Column>
      )}
    </Card>
  );
}
