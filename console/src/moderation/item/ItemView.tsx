import type { Audience, ModerationItem } from '@pov/contract';
import { useQuery } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import { CircleCheck, Eye, SearchX } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useConnection } from '../connection';
import { describeAction, getItemTitle } from '../labels';
import { Notice, QueryFallback } from '../ui/states';
import { Age } from '../ui/time';
import { UserHistoryCard } from '../user/UserHistoryCard';
import { DecisionButtons } from './DecisionButtons';
import { EvidencePhotos } from './EvidencePhotos';
import { EvidenceText } from './EvidenceText';
import { buildItemQuery } from './itemQuery';
import { ReportsCard } from './ReportsCard';
import type { Decision } from './useDecision';

const audienceLabels: Record<Audience, string> = {
  everyone: 'To everyone',
  nearby: 'To people nearby',
  friends: 'To friends',
  circle: 'To a circle',
};

function ItemHeading({ item }: { item: ModerationItem }) {
  return (
    <div className="pills">
      <h2 className="item-title">{getItemTitle(item.targetType)}</h2>
      {item.isUrgent && <span className="pill urgent">Urgent</span>}
      {item.author?.isTeen && <span className="pill highlighted">By a teen</span>}
      {item.audience && <span className="pill">{audienceLabels[item.audience]}</span>}
      {item.isOpen && (
        <span className="pill">
          Waiting <Age since={item.createdAt} />
        </span>
      )}
    </div>
  );
}

function describeOutcome({ decision }: ModerationItem): string {
  if (!decision) return 'Already decided by the automatic screen.';
  return `Already decided by ${decision.moderatorName}: ${describeAction(decision)}.`;
}

interface ItemViewProps {
  itemId: string;
  /** The name of another moderator who has this item open. */
  claimedBy?: string | null;
  onDecide: (decision: Decision) => void;
  /** Shown in place of the decision buttons once the item is decided. */
  decidedFooter?: ReactNode;
}

/** Give it `key={itemId}`: the blur and the loaded photo belong to one item. */
export function ItemView({ itemId, claimedBy, onDecide, decidedFooter }: ItemViewProps) {
  const { api } = useConnection();
  const query = useQuery(buildItemQuery(api, itemId));
  const [isPhotoLoaded, setIsPhotoLoaded] = useState(false);
  const item = query.data;
  if (!item) return <QueryFallback query={query} />;

  const photoUrls = uniq(item.evidence.flatMap((evidence) => evidence.photoUrls));
  const isShortText = photoUrls.length === 0 && item.targetType !== 'message';
  return (
    <div className="item">
      <article className="card stack" aria-label="Current item">
        <ItemHeading item={item} />
        {!item.isOpen && <Notice icon={CircleCheck}>{describeOutcome(item)}</Notice>}
        {item.isOpen && claimedBy && (
          <Notice icon={Eye}>{claimedBy} is looking at this too.</Notice>
        )}
        <section
          className="evidence stack"
          aria-label="Evidence"
          data-short-text={isShortText}
          tabIndex={0}
        >
          {item.targetType === 'unmatched' && item.isOpen && (
            <>
              <p className="evidence-body user-text">{item.reports[0]?.subject}</p>
              <Notice icon={SearchX}>
                No ask or user matches this link or username. The report may say more.
              </Notice>
            </>
          )}
          {item.evidence.map((evidence) => (
            <EvidenceText key={evidence.id} targetType={item.targetType} evidence={evidence} />
          ))}
          {photoUrls.length > 0 && (
            <EvidencePhotos
              photoUrls={photoUrls}
              startsBlurred={item.targetType !== 'photo' || !item.isOpen}
              onLoad={() => setIsPhotoLoaded(true)}
            />
          )}
        </section>
        <div className="decision-bar">
          {item.isOpen ? (
            <DecisionButtons item={item} canApprove={isPhotoLoaded} onDecide={onDecide} />
          ) : (
            decidedFooter
          )}
        </div>
      </article>
      <section className="item-context stack" aria-label="Context" tabIndex={0}>
        {item.reportCount > 0 && <ReportsCard item={item} />}
        {item.author && <UserHistoryCard user={item.author} />}
        {!item.author && item.targetType !== 'unmatched' && (
          <p className="card muted">The author has deleted their account.</p>
        )}
      </section>
    </div>
  );
}
