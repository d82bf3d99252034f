:root {
  color-scheme: light dark;
  --card: light-dark(#ffffff, #211c26);
  --muted: light-dark(#5d5764, #a8a1b0);
  --line: light-dark(#d8d1c7, #38313f);
  --accent: light-dark(#d01b57, #ff6b9a);
}
body {
  margin: 0;
  background: light-dark(#ebe6de, #0b090d);
  color: light-dark(#1b1720, #f6f2f7);
  font:
    14px/1.45 -apple-system,
    Inter,
    system-ui,
    sans-serif;
}
h1 {
  margin: 0;
  font-size: 28px;
  letter-spacing: -0.5px;
}
h2 {
  margin: 24px 0 4px;
  font-size: 15px;
}
p {
  margin: 4px 0 12px;
  color: var(--muted);
}
button,
select {
  min-height: 34px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 17px;
  background: var(--card);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.button {
  display: inline-block;
  padding: 9px 18px;
  border-radius: 20px;
  background: var(--accent);
  color: light-dark(#ffffff, #1b1720);
  font-weight: 600;
  text-decoration: none;
}
.workbench {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 28px;
  padding: 16px;
}
.workbench aside {
  width: 280px;
}
.steps {
  display: grid;
  gap: 6px;
  margin: 8px 0 16px;
  padding-left: 20px;
}
.steps li::marker {
  color: var(--accent);
  font-weight: 700;
}
.phone {
  display: grid;
  align-content: start;
  gap: 10px;
  width: 402px;
}
.phone iframe {
  width: 390px;
  height: clamp(640px, 100vh - 190px, 820px);
  border: 6px solid light-dark(#1b1720, #38313f);
  border-radius: 30px;
}
.controls {
  display: flex;
  gap: 6px;
}
.controls select {
  flex: 1;
  min-width: 0;
}
.conditions fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 0 8px;
  margin: 0 0 4px;
  padding: 0 6px;
  border: 0;
  font-size: 12px;
}
.conditions legend {
  padding: 0;
  color: var(--muted);
  font-weight: 600;
}
.conditions label {
  display: flex;
  align-items: center;
  gap: 3px;
  min-height: 24px;
  cursor: pointer;
}
.conditions input {
  margin: 0;
  accent-color: var(--accent);
}
.codes {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 0;
  list-style: none;
}
.codes li {
  display: grid;
  padding: 10px 12px;
  border-radius: 14px;
  background: var(--card);
  overflow-wrap: anywhere;
}
.codes strong {
  font-size: 22px;
  letter-spacing: 2px;
  user-select: all;
}
.codes button {
  min-height: 28px;
  margin: 4px 4px 0 0;
  font-size: 12px;
}
