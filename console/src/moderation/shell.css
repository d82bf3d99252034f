.sign-in {
  width: min(420px, 100% - 32px);
  margin: 14vh auto 24px;
  padding: 32px;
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
  width: 300px;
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
  height: 40px;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
  font-size: 0.875rem;
}

.search input::placeholder {
  color: var(--muted);
}

.live-indicator {
  margin: 0 8px;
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

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: min(1160px, 100%);
  margin: 0 auto;
}

.search-result {
  max-width: 480px;
  overflow-y: auto;
}

.log {
  padding: 8px 12px;
  overflow: auto;
}

.log table {
  width: 100%;
  min-width: 720px;
  border-collapse: collapse;
  font-size: 0.875rem;
}

.log th,
.log td {
  max-width: 360px;
  padding: 10px 12px;
  text-align: start;
  vertical-align: baseline;
}

.log th {
  color: var(--muted);
  font-weight: 600;
}

.log td {
  border-top: 1px solid var(--line);
}

@media (max-width: 1100px) {
  .shell {
    height: auto;
  }

  .shell > main {
    padding: 16px;
  }
}

@media (max-width: 760px) {
  .top-bar {
    padding: 8px 8px 0 16px;
  }

  .top-bar .brand {
    flex: 1;
  }

  .top-bar nav {
    order: 1;
    gap: 0;
    margin: 0;
  }

  .search {
    flex: 1 1 120px;
    order: 2;
    min-width: 0;
    margin-right: 8px;
  }

  .shell :is(button, form, [role='group']) > kbd,
  .keyboard-hint {
    display: none;
  }
}
