@import './palette.css';

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.45 -apple-system,
    BlinkMacSystemFont,
    Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p {
  margin: 0;
}

/* The caps keep a word on one line at 200% text on a 320 px screen. */
h1 {
  font-size: min(1.75rem, 13vw);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: min(1.1875rem, 10.5vw);
}

h3 {
  font-size: 1rem;
}

a {
  color: var(--accent);
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
  accent-color: var(--accent);
}

svg {
  flex: none;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.card {
  padding: 24px;
  border-radius: var(--radius-card);
  background: var(--card);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.muted {
  color: var(--muted);
}

.caption {
  font-size: 0.8125rem;
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 20px;
  border: 1.5px solid var(--line);
  border-radius: var(--radius-pill);
  background: var(--card);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.button.danger {
  border-color: var(--danger);
  color: var(--danger);
}

.button.plain {
  border-color: transparent;
  background: none;
  color: var(--accent);
}

.button:active {
  opacity: 0.7;
}

.button:disabled {
  opacity: 0.45;
  cursor: default;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

.field > label {
  font-size: 0.875rem;
  font-weight: 600;
}

.input {
  width: 100%;
  min-height: 48px;
  padding: 12px 14px;
  border: 1px solid var(--muted);
  border-radius: var(--radius-control);
  background: var(--card);
  text-overflow: ellipsis;
}

.input:focus-visible {
  outline-offset: -1px;
}

.input::placeholder {
  color: var(--muted);
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
}
