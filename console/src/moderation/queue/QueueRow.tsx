import { formatCount, type ModerationItemType, type QueueEntry } from '@pov/contract';
import { upperFirst } from 'es-toolkit';
import {
  BadgeCheck,
  ChartBar,
  Eye,
  Flag,
  Globe,
  Image,
  MessageCircle,
  Quote,
  ShoppingBag,
  User,
  type LucideIcon,
} from 'lucide-react';
import { memo, useEffect, useRef } from 'react';
import { getItemTitle, itemNouns } from '../labels';
import { Age, formatMinutes } from '../ui/time';

const icons: Record<ModerationItemType, LucideIcon> = {
  photo: Image,
  ask: Flag,
  user: User,
  message: MessageCircle,
  vote: Quote,
  cartItem: ShoppingBag,
  poll: ChartBar,
  proNote: BadgeCheck,
  unmatched: Globe,
};

function describeEntry({ targetType, isUrgent, reportCount, durationMinutes }: QueueEntry): string {
  const parts = [
    isUrgent && 'Urgent',
    upperFirst(itemNouns[targetType]),
    reportCount > 0 && targetType !== 'unmatched' && formatCount(reportCount, 'report'),
    targetType === 'photo' && durationMinutes && `${formatMinutes(durationMinutes)} ask`,
  ];
  return parts.filter(Boolean).join(' · ');
}

interface QueueRowProps {
  entry: QueueEntry;
  isSelected: boolean;
  onSelect: (itemId: string) => void;
}

export const QueueRow = memo(function QueueRow({ entry, isSelected, onSelect }: QueueRowProps) {
  const rowRef = useRef<HTMLLIElement>(null);
  const Icon = icons[entry.targetType];
  useEffect(() => {
    if (isSelected) rowRef.current?.scrollIntoView({ block: 'nearest' });
  }, [isSelected]);

  return (
    <li ref={rowRef}>
      <button
        className="queue-row"
        aria-current={isSelected}
        tabIndex={isSelected ? 0 : -1}
        onClick={() => onSelect(entry.id)}
      >
        <span className="queue-icon" data-urgent={entry.isUrgent}>
          <Icon size={18} />
        </span>
        <span className="fill">
          <strong className="single-line">{entry.summary ?? getItemTitle(entry.targetType)}</strong>
          <span className="single-line caption muted">{describeEntry(entry)}</span>
        </span>
        {entry.claimedBy && <Eye size={16} role="img" aria-label={`Open by ${entry.claimedBy}`} />}
        <span className="caption muted">
          <Age since={entry.createdAt} />
        </span>
      </button>
    </li>
  );
});
