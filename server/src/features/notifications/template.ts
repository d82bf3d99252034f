import type { Profile } from '@pov/contract';

/** A row of the `own_notifications` view. Text that the user may no longer see is null. */
export interface NotificationRow {
  id: string;
  type: string;
  askId: string | null;
  question: string | null;
  actor: Profile | null;
  circleId: string | null;
  circleName: string | null;
  data: Record<string, unknown>;
  isRead: boolean;
  createdAt: string;
}

interface NotificationText {
  title: string;
  body: string;
  /** Defaults to the link path of the notification's ask. */
  link?: string;
}

/** By notification type. Each feature has the templates of the types that it writes. */
export type NotificationTemplates = Record<string, (row: NotificationRow) => NotificationText>;

export function quoteQuestion({ question }: NotificationRow): string {
  return question ? `“${question}”` : '';
}
