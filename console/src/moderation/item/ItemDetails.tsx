import { reasonCodeLabels, type Audience, type ModerationItem } from '@pov/contract';
import { uniq } from 'es-toolkit';
import { CircleCheck, Eye, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeAction, getItemTitle } from '../labels';
import { Notice } from '../ui/states';
import { Age } from '../ui/time';
import { UserHistoryCard } from '../user/UserHistoryCard';
import { EvidencePhotos } from './EvidencePhotos';
import { EvidenceText } from './EvidenceText';
import { ReportsCard } from './ReportsCard';

const audienceLabels: Record<Audience, string> = {
  everyone: 'To everyone',
  nearby: 'To people nearby',
  friends: 'To friends',
  circle: 'To a circle',
};

function ItemHeading({ item }: { item: ModerationItem }) {
  const [firstReport] = item.reports;
  return (
    <div className="pills">
      <h2 className="item-title">{getItemTitle(item.targetType)}</h2>
      {item.isUrgent && <span className="pill urgent">Urgent</span>}
      {firstReport && (
        <span className="pill reported-reason">{reasonCodeLabels[firstReport.reasonCode]}</span>
      )}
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

interface ItemDetailsProps {
  item: ModerationItem;
  claimedBy?: string | null;
  onPhotoLoad: () => void;
  /** The buttons below the evidence. */
  children: ReactNode;
}

export function ItemDetails({ item, claimedBy, onPhotoLoad, children }: ItemDetailsProps) {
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
          {!item.isOpen && item.evidence.length === 0 && (
            <p className="muted">No evidence is kept for this decision.</p>
          )}
          {item.evidence.map((evidence) => (
            <EvidenceText key={evidence.id} targetType={item.targetType} evidence={evidence} />
          ))}
          {photoUrls.length > 0 && (
            <EvidencePhotos
              photoUrls={photoUrls}
              startsBlurred={item.targetType !== 'photo' || !item.isOpen}
              onLoad={onPhotoLoad}
            />
          )}
        </section>
        {children && <div className="decision-bar">{children}</div>}
      </article>
      <section className="item-context stack" aria-label="Context" tabIndex={0}>
        {item.reportCount > 0 && <ReportsCard item={item} />}
        {item.author && <UserHistoryCard user={item.author} canSuspend={false} />}
        {!item.author && item.targetType !== 'unmatched' && (
          <p className="card muted">The author has deleted their account.</p>
        )}
      </section>
    </div>
  );
}
