.sign-in {
  width: min(420px, 100% - 32px);
  margin: 14vh auto 24px;
  padding: clamp(16px, 6vw, 32px);
}

.brand {
  font-size: 1.1875rem;
  font-weight: 700;
  white-space: nowrap;
}

.brand-mark {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
}

.shell {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

.shell > main {
  flex: 1;
  min-height: 0;
  padding: 20px 24px;
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 8px;
  padding: 0 16px 0 24px;
  border-bottom: 1px solid var(--line);
  background: var(--card);
}

.top-bar nav {
  margin: 0 auto 0 20px;
}

.tab {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 60px;
  padding: 2px 12px 0;
  border: 0;
  border-bottom: 2px solid transparent;
  outline-offset: -4px;
  background: none;
  color: var(--muted);
  font-weight: 600;
  cursor: pointer;
}

.tab[aria-current='page'] {
  border-color: var(--accent);
  color: var(--text);
}

.search {
  display: flex;
  align-items: center;
  gap: 8px;
  width: 18.75rem;
  padding: 0 14px;
  border: 1px solid var(--line);
  border-radius: var(--radius-pill);
  background: var(--background);
  color: var(--muted);
}

.search:focus-within {
  outline: 2px solid var(--text);
}

.search input {
  flex: 1;
  min-width: 0;
  min-height: 44px;
  text-overflow: ellipsis;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
  font-size: 0.875rem;
}

.search input::placeholder {
  color: var(--muted);
}

.session-controls {
  display: flex;
  align-items: center;
}

.live-indicator {
  margin: 0 4px;
}

.live-indicator::before {
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: var(--radius-pill);
  background: var(--muted);
  content: '';
}

.live-indicator[data-live='true']::before {
  background: var(--accent);
}

.offline-banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 8px 24px;
  background: var(--soft-accent);
  font-size: 0.875rem;
  font-weight: 600;
}

.offline-banner > p {
  flex: 1 1 200px;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: min(1160px, 100%);
  margin: 0 auto;
}

.page h1 {
  margin-right: auto;
}

.search-title {
  display: -webkit-box;
  flex: none;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.search-result {
  max-width: 30rem;
  overflow-y: auto;
}

.log {
  position: relative;
  padding: 8px 12px;
  overflow: auto;
}

.log table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  font-size: 0.875rem;
}

.log th,
.log td {
  padding: 10px 12px;
  text-align: start;
  vertical-align: baseline;
}

.log th:last-child {
  width: 30%;
}

.log th {
  color: var(--muted);
  font-weight: 600;
}

.log td {
  border-top: 1px solid var(--line);
}

@media (max-width: 68.75em), (max-height: 34em) {
  .shell {
    height: auto;
    min-height: 100dvh;
  }

  .shell > main {
    padding: 16px;
  }
}

@media (max-width: 47.5em) {
  .top-bar {
    column-gap: 4px;
    padding: 8px 8px 0 16px;
  }

  .top-bar .brand {
    flex: 1;
  }

  /* Starts a second row for the tabs and the search field. */
  .top-bar::after {
    flex-basis: 100%;
    content: '';
  }

  .top-bar nav {
    order: 1;
    gap: 0;
    margin: 0;
  }

  .search {
    flex: 1 1 14.5rem;
    order: 2;
    min-width: 0;
    margin: 8px 8px 8px 0;
  }

  .log thead {
    position: absolute;
    clip-path: inset(50%);
  }

  .log :is(table, tbody, tr, th, td) {
    display: block;
    padding: 0;
    border: 0;
  }

  .log tbody tr {
    padding: 12px 4px;
  }

  .log tr + tr {
    border-top: 1px solid var(--line);
  }
}

/* In pixels, since large text does not take the keyboard away. */
@media (max-width: 760px) {
  .shell :is(button, form, [role='group']) > kbd,
  .keyboard-hint {
    display: none;
  }
}
