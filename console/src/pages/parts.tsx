import { publicPages, type PublicPageName } from '@pov/contract';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface SectionProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function Section({ icon: Icon, title, children }: SectionProps) {
  return (
    <section className="card section">
      <h2>
        <Icon size={22} aria-hidden />
        {title}
      </h2>
      {children}
    </section>
  );
}

function focusElement(element: HTMLElement | null): void {
  element?.focus();
}

/** Replaces a form. It takes the focus, so that it scrolls into view and is read aloud. */
export function Outcome({ icon: Icon, title, children }: SectionProps) {
  return (
    <section className="card stack centered">
      <span className="icon-circle">
        <Icon size={28} aria-hidden />
      </span>
      <h2 key={title} ref={focusElement} tabIndex={-1}>
        {title}
      </h2>
      {children}
    </section>
  );
}

export function DefinitionList({ entries }: { entries: { title: string; detail: string }[] }) {
  return (
    <dl>
      {entries.map(({ title, detail }) => (
        <div key={title}>
          <dt>{title}</dt>
          <dd>{detail}</dd>
        </div>
      ))}
    </dl>
  );
}

export function PageLink({ to, children }: { to: PublicPageName; children: ReactNode }) {
  return <a href={publicPages[to].path}>{children}</a>;
}

export function ErrorText({ id, message }: { id?: string; message: string | null | undefined }) {
  if (!message) return null;
  return (
    <p id={id} role="alert" className="error">
      {message}
    </p>
  );
}
