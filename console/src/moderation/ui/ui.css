.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.row.wrapping {
  flex-wrap: wrap;
}

.stack.compact {
  gap: 12px;
}

.fill {
  flex: 1;
  min-width: 0;
}

.plain-list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.divided > li {
  padding: 10px 0;
  border-top: 1px solid var(--line);
  font-size: 0.875rem;
}

.divided > li:last-child {
  padding-bottom: 0;
}

.single-line {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* Clipped, so that stacked combining marks cannot draw over the controls. */
.user-text {
  overflow: hidden;
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}

.small-heading {
  font-size: 1rem;
}

strong {
  font-weight: 600;
}

time {
  display: inline-block;
  overflow-wrap: normal;
}

dl,
dd {
  margin: 0;
}

kbd {
  display: inline-block;
  flex: none;
  min-width: 1.25rem;
  padding: 0 5px;
  border: 1px solid color-mix(in srgb, currentColor 35%, transparent);
  border-radius: 6px;
  font:
    600 0.6875rem/1.125rem system-ui,
    sans-serif;
  text-align: center;
}

.pills {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.pill {
  padding: 3px 10px;
  border: 1px solid var(--line);
  border-radius: 1rem;
  font-size: 0.8125rem;
  font-weight: 600;
}

.pill.urgent {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.pill.highlighted {
  border-color: var(--soft-accent);
  background: var(--soft-accent);
}

.chip {
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--line);
  border-radius: var(--radius-pill);
  background: var(--card);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}

.chip[aria-pressed='true'] {
  border-color: var(--text);
  background: var(--text);
  color: var(--background);
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: var(--radius-pill);
  background: none;
  cursor: pointer;
}

.icon-button:hover {
  background: var(--line);
}

.link-button {
  display: block;
  min-height: 44px;
  margin: -10px 0;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

.avatar,
.empty-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  aspect-ratio: 1;
  border-radius: var(--radius-pill);
  background: var(--soft-accent);
  font-weight: 700;
}

.empty-icon {
  width: 64px;
}

.empty-state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  min-height: 240px;
  text-align: center;
}

@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: spin 1s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.notice {
  padding: 10px 14px;
  border-radius: var(--radius-control);
  background: var(--soft-accent);
  font-size: 0.875rem;
}

.dialog {
  width: 27.5rem;
  max-width: calc(100% - 24px);
  max-height: calc(100% - 24px);
  padding: 14px clamp(16px, 5vw, 24px) 20px;
  border: 1px solid var(--line);
  color: inherit;
}

.dialog[data-full-screen='true'],
.dialog[data-full-screen='true'] > .stack {
  width: 100%;
  height: 100%;
}

.dialog .icon-button {
  align-self: start;
}

.dialog::backdrop {
  background: #0000008c;
}

.reason-option,
.shortcut-list > li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding-block: 0.375rem;
}

.reason-option {
  padding-inline: 12px;
  border: 0;
  border-radius: 10px;
  background: none;
  text-align: start;
  cursor: pointer;
}

.reason-option:disabled {
  opacity: 0.45;
  cursor: default;
}

.reason-option:enabled:hover,
.reason-option:focus {
  outline-offset: -2px;
  background: var(--soft-accent);
}

.toasts {
  position: fixed;
  right: 24px;
  bottom: 24px;
  width: min(18.75rem, 100% - 48px);
  max-height: 50dvh;
  overflow-y: auto;
  pointer-events: none;
}

.toast {
  margin-top: 8px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--text);
  color: var(--background);
  font-size: 0.875rem;
  font-weight: 600;
}

.error-toast {
  display: flex;
  align-items: start;
  background: var(--danger);
  pointer-events: auto;
}

.error-toast > .icon-button {
  margin: -10px -14px 0 0;
  outline-color: currentColor;
  outline-offset: -4px;
  background: none;
}

/* Without the context column, the decision buttons are at the bottom right. */
@media (max-width: 68.75em) {
  .toasts {
    top: 0;
    bottom: auto;
  }
}
