.item {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 300px;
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
  background: var(--background);
}

.photo img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

[data-blurred='true'] img {
  filter: blur(48px) grayscale(0.6);
}

.blur-toggle {
  position: absolute;
  bottom: 16px;
  left: 50%;
  translate: -50%;
  white-space: nowrap;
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
  min-height: 52px;
  padding-inline: 14px;
  white-space: nowrap;
}

.counts > div {
  display: flex;
  justify-content: space-between;
  padding: 2px 0;
  font-size: 0.875rem;
}

.counts dd {
  font-weight: 600;
}

@media (max-width: 1100px) {
  .item {
    grid-template: auto / minmax(0, 1fr);
  }

  .photos {
    min-height: 55dvh;
  }
}
