.item {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 18.75rem;
  gap: 16px;
  min-height: 0;
}

.item .card {
  padding: 20px;
}

.item-context {
  overflow-y: auto;
  border-radius: var(--radius-card);
}

.evidence {
  flex: 1;
  overflow-y: auto;
}

.item-title {
  margin-right: auto;
}

.evidence[data-short-text='true'] {
  justify-content: safe center;
  padding: 24px 8%;
  border-radius: var(--radius-photo);
  background: var(--background);
  text-align: center;
}

.evidence-body {
  flex: none;
  font-size: 1.375rem;
  font-weight: 600;
  letter-spacing: -0.01em;
}

.photos {
  position: relative;
  display: flex;
  flex: 1;
  gap: 8px;
  min-height: 240px;
}

.photo {
  position: relative;
  flex: 1;
  overflow: hidden;
  border-radius: var(--radius-photo);
  padding: 0;
  border: 0;
  outline-offset: -2px;
  background: var(--background);
}

.photo:enabled {
  cursor: zoom-in;
}

.enlarged-photo {
  flex: 1;
  min-height: 0;
  width: 100%;
  object-fit: contain;
}

.photo img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

[data-blurred='true'] .photo img {
  filter: blur(48px) grayscale(0.6);
}

.blur-toggle {
  position: absolute;
  bottom: 16px;
  left: 50%;
  width: max-content;
  max-width: 100%;
  translate: -50%;
}

.chat {
  display: grid;
  gap: 8px;
}

.bubble {
  padding: 7px 14px;
  border: 1.5px solid transparent;
  border-radius: 4px 16px 16px;
  background: var(--background);
}

[data-reported='true'] .bubble {
  border-color: var(--accent);
  background: var(--soft-accent);
}

.poll-option {
  background: var(--card);
  padding: 10px 14px;
  border: 1px solid var(--line);
  border-radius: var(--radius-control);
}

.decision-bar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.decision-bar > .button {
  flex: 1;
  min-width: fit-content;
  min-height: 52px;
  padding-inline: 14px;
}

.counts > div {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  padding: 2px 0;
  font-size: 0.875rem;
}

.counts dd {
  flex: none;
  font-weight: 600;
}

/* Shown only where the reports are below the decision buttons. */
.reported-reason {
  display: none;
}

@media (max-width: 68.75em) {
  .reported-reason {
    display: block;
  }

  .item {
    grid-template: auto / minmax(0, 1fr);
  }

  .photos {
    min-height: 55dvh;
  }
}
