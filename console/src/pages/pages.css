.site {
  display: flex;
  flex-direction: column;
  max-width: 42rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 12px;
}

header {
  padding: 10px 8px 18px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  width: fit-content;
  min-height: 44px;
  color: inherit;
  text-decoration: none;
  font-size: 1.1875rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

main {
  flex: 1;
}

main > h1,
.lead {
  padding: 0 8px;
}

.lead {
  color: var(--muted);
}

.card {
  padding: clamp(16px, 5vw, 28px);
}

.section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.section > h2 {
  display: flex;
  gap: 10px;
  line-height: 1.25;
}

.section > h2 > svg {
  height: 1.25em;
  color: var(--accent);
}

ul,
dl {
  display: grid;
  gap: 10px;
  margin: 0;
}

ul {
  padding-left: 20px;
}

li::marker {
  color: var(--accent);
}

dt {
  font-weight: 600;
}

dd {
  margin: 0;
  color: var(--muted);
}

.centered {
  text-align: center;
  text-wrap: balance;
}

.centered > h2 {
  outline: none;
  scroll-margin-top: 100vh;
}

.icon-circle {
  display: flex;
  align-self: center;
  padding: 16px;
  border-radius: var(--radius-pill);
  background: var(--soft-accent);
}

footer {
  display: grid;
  gap: 4px;
  margin-top: 32px;
  padding: 12px 8px 32px;
  border-top: 1px solid var(--line);
}

footer nav {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(8.5rem, 30%), 1fr));
}

footer a {
  color: inherit;
}

footer nav a {
  display: flex;
  align-items: center;
  min-height: 44px;
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}

footer nav a:hover,
footer nav a[aria-current] {
  color: var(--accent);
}

/* Forms */

.choices {
  margin: 0;
  padding: 0;
  border: 0;
  text-align: start;
}

.centered > .choices {
  align-self: center;
}

.choices legend {
  padding: 0 0 4px;
  font-size: 0.875rem;
  font-weight: 600;
}

.choices label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 4px 10px;
  border-radius: var(--radius-control);
  cursor: pointer;
}

.choices label:has(:checked) {
  background: var(--soft-accent);
}

.choices input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
}

textarea {
  resize: vertical;
}

.counter {
  order: 1;
  text-align: right;
}

.case-number {
  display: grid;
  padding: 12px;
  border-radius: var(--radius-control);
  background: var(--background);
}

.case-number strong {
  font-size: 1.5rem;
  letter-spacing: 0.02em;
  user-select: all;
}

/* The home page */

.hero {
  max-width: 32rem;
  margin: 0 auto;
  padding: 0 8px 24px;
  font-size: 1.125rem;
}

.hero > h1 {
  font-size: clamp(1.75rem, 9vw, 3rem);
  letter-spacing: -0.03em;
}

.steps {
  display: grid;
  gap: 16px;
}

@media (min-width: 42em) {
  .steps {
    grid-template-columns: repeat(3, 1fr);
  }
}

/* A link into the app, and the not-found page */

.message-page {
  max-width: 24rem;
  margin: auto;
  padding: 0 8px;
}

/* The illustration */

.welcome-art {
  position: relative;
  display: flex;
  justify-content: center;
  padding: 16px 0 24px;
}

.welcome-art > span {
  display: grid;
  place-items: center;
}

.left-card,
.right-card {
  width: 116px;
  height: 150px;
  border-radius: var(--radius-card);
}

.left-card {
  background: var(--soft-accent);
  rotate: -8deg;
}

.right-card {
  border: 1px solid var(--line);
  background: var(--card);
  rotate: 7deg;
}

.badge {
  position: absolute;
  bottom: 0;
  padding: 14px;
  border: 4px solid var(--background);
  border-radius: var(--radius-pill);
  background: var(--accent);
  color: var(--on-accent);
}
