import type { Evidence, ModerationItemType } from '@pov/contract';
import { Timestamp } from '../ui/time';

function scrollToMessage(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

function ChatExcerpt({ messages }: Pick<Evidence, 'messages'>) {
  return (
    <ol className="plain-list chat" aria-label="The reported message and its neighbours">
      {messages.map(({ id, authorName, authorUsername, body, isReported, createdAt }) => (
        <li key={id} ref={isReported ? scrollToMessage : undefined} data-reported={isReported}>
          <p className="caption muted">
            <bdi>{authorName}</bdi> · @{authorUsername} · <Timestamp value={createdAt} />
          </p>
          <div className="pills">
            <p className="bubble user-text">{body}</p>
            {isReported && <span className="pill urgent">Reported</span>}
          </div>
        </li>
      ))}
    </ol>
  );
}

function describeContext(targetType: ModerationItemType, context: string): string {
  const isOnAsk = targetType === 'vote' || targetType === 'proNote';
  return `${isOnAsk ? 'on the ask' : 'in the circle'} “${context}”`;
}

export function EvidenceText({
  targetType,
  evidence,
}: {
  targetType: ModerationItemType;
  evidence: Evidence;
}) {
  const { authorUsername, body, context, pollOptions, messages, capturedAt } = evidence;
  return (
    <div className="stack compact">
      <div>
        <p className="caption muted">
          @{authorUsername} {context && describeContext(targetType, context)} ·{' '}
          <Timestamp value={capturedAt} />
        </p>
        {messages.length === 0 && <p className="evidence-body user-text">{body}</p>}
      </div>
      {messages.length > 0 && <ChatExcerpt messages={messages} />}
      {pollOptions.map((option, index) => (
        <p key={index} className="poll-option">
          {option}
        </p>
      ))}
    </div>
  );
}
