import { Handbag, Heart, Shirt, type LucideIcon } from 'lucide-react';

export function WelcomeArt({ badgeIcon: BadgeIcon = Heart }: { badgeIcon?: LucideIcon }) {
  return (
    <div className="welcome-art" aria-hidden>
      <span className="left-card">
        <Shirt size={56} />
      </span>
      <span className="right-card">
        <Handbag size={56} />
      </span>
      <span className="badge">
        <BadgeIcon size={24} />
      </span>
    </div>
  );
}
