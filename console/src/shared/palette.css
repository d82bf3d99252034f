:root {
  color-scheme: light dark;
  --background: #faf7f2;
  --card: #ffffff;
  --text: #1b1720;
  --muted: #6b6572;
  --line: #e8e2da;
  --accent: #d01b57;
  --on-accent: #ffffff;
  --soft-accent: #fbd0de;
  --danger: #b3261e;

  --radius-control: 14px;
  --radius-photo: 16px;
  --radius-card: 22px;
  --radius-pill: 999px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141117;
    --card: #211c26;
    --text: #f6f2f7;
    --muted: #a8a1b0;
    --line: #38313f;
    --accent: #ff6b9a;
    --on-accent: #1b1720;
    --soft-accent: #7a2444;
    --danger: #ff9a8f;
  }
}
