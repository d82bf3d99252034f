import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeError } from '../../shared/api';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, detail, children }: EmptyStateProps) {
  return (
    <div className="card empty-state">
      <span className="empty-icon">
        <Icon size={28} />
      </span>
      <h2>{title}</h2>
      <p className="muted">{detail}</p>
      {children}
    </div>
  );
}

/** What shows in place of a query that has no data. */
export function QueryFallback({ query }: { query: UseQueryResult }) {
  if (!query.error) {
    return (
      <div className="card empty-state">
        <LoaderCircle role="img" aria-label="Loading" className="spinner muted" />
      </div>
    );
  }
  return (
    <EmptyState icon={CloudOff} title="Couldn't load this" detail={describeError(query.error)}>
      <button className="button" onClick={() => void query.refetch()}>
        Try again
      </button>
    </EmptyState>
  );
}

export function Notice({ icon: Icon, children }: { icon: LucideIcon; children: ReactNode }) {
  return (
    <p role="status" className="notice row">
      <Icon size={18} />
      <span>{children}</span>
    </p>
  );
}
