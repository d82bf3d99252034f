import { formatNumber, reasonCodeLabels, type UserHistory } from '@pov/contract';
import { describeAction } from '../labels';
import { Age } from '../ui/time';
import { SuspensionControls } from './SuspensionControls';

export function UserHistoryCard({ user, canSuspend }: { user: UserHistory; canSuspend: boolean }) {
  const [initial = ''] = user.displayName;
  const counts = {
    Asks: user.askCount,
    'Photos removed': user.removedPhotoCount,
    'Open cases': user.openCaseCount,
    'Cases upheld': user.upheldCaseCount,
    'Cases dismissed': user.dismissedCaseCount,
  };

  return (
    <section className="card stack compact" aria-label="User history">
      <div className="row">
        <span className="avatar" aria-hidden>
          {initial.toUpperCase()}
        </span>
        <div className="fill">
          <h2 className="small-heading user-text">{user.displayName}</h2>
          <p className="caption muted">
            @{user.username} · {user.city}
          </p>
        </div>
      </div>
      <div className="pills">
        {user.status === 'suspended' && <span className="pill urgent">Suspended</span>}
        <span className={user.isTeen ? 'pill highlighted' : 'pill'}>
          {user.isTeen ? 'Teen' : 'Adult'}, {user.age}
        </span>
        <span className="pill">
          Joined <Age since={user.createdAt} /> ago
        </span>
      </div>
      <dl className="counts">
        {Object.entries(counts).map(([label, count]) => (
          <div key={label}>
            <dt className="muted">{label}</dt>
            <dd>{formatNumber(count)}</dd>
          </div>
        ))}
      </dl>
      <SuspensionControls user={user} canSuspend={canSuspend} />
      <ul className="plain-list divided" aria-label="Past actions">
        {user.actions.length === 0 && (
          <li className="muted">No action has been taken on this user.</li>
        )}
        {user.actions.map((action) => (
          <li key={action.id}>
            <strong>{describeAction(action)}</strong>
            {action.reasonCode && <p>{reasonCodeLabels[action.reasonCode]}</p>}
            {action.note && <p className="user-text">{action.note}</p>}
            <p className="caption muted">
              {action.moderatorName} · <Age since={action.createdAt} /> ago
            </p>
          </li>
        ))}
      </ul>
    </section>
  );
}
