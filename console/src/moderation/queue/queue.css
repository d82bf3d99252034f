.queue-page {
  display: grid;
  grid-template: minmax(0, 1fr) / min(20rem, 36vw) minmax(0, 1fr);
  gap: 16px;
}

.queue-sidebar {
  container-type: inline-size;
}

.statistics {
  display: grid;
  grid-template-columns: repeat(4, auto);
  gap: 8px;
  padding: 12px;
  text-align: center;
  white-space: nowrap;
}

.statistics > div {
  display: flex;
  flex-direction: column-reverse;
}

.statistics dd {
  font-size: 1.1875rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.statistics[data-urgent='true'] > :first-child dd {
  color: var(--accent);
}

.queue-list {
  flex: 1;
  overflow-y: auto;
  scroll-padding: 64px;
}

.queue-row {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 8px 10px;
  border: 1.5px solid transparent;
  border-radius: var(--radius-photo);
  outline-offset: -2px;
  background: none;
  font-size: 0.875rem;
  text-align: start;
  cursor: pointer;
}

.queue-row:hover,
.queue-row[aria-current='true'] {
  background: var(--card);
}

.queue-row[aria-current='true'] {
  border-color: var(--accent);
}

.queue-end {
  padding: 12px;
}

.queue-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 12px;
  background: var(--line);
}

.queue-icon[data-urgent='true'] {
  background: var(--accent);
  color: var(--on-accent);
}

@media (max-width: 68.75em), (max-height: 34em) {
  .queue-list {
    flex: none;
    max-height: 60dvh;
  }
}

@media (max-width: 760px) {
  .queue-page {
    grid-template: auto / minmax(0, 1fr);
  }

  .queue-list {
    max-height: 10.625rem;
  }
}

@container (max-width: 17rem) {
  .statistics {
    grid-template-columns: 1fr 1fr;
  }

  .queue-row .caption {
    white-space: normal;
  }
}
