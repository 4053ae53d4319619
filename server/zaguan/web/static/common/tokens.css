/* The design tokens of the app (constants/), for the web pages. */

@font-face {
  font-family: Cairo;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/cairo-latin-400.woff2') format('woff2');
}

@font-face {
  font-family: Cairo;
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/cairo-latin-700.woff2') format('woff2');
}

:root {
  --color-background: #f8fafc;
  --color-surface: #ffffff;
  --color-inset: #f1f5f9;
  --color-border: #e2e8f0;
  --color-text: #0f172a;
  --color-text-secondary: #475569;
  --color-primary: #047857;
  --color-on-primary: #ffffff;
  --color-success: #047857;
  --color-success-tint: #e1efeb;
  --color-danger: #b91c1c;
  --color-danger-tint: #f7e4e4;
  --color-warning: #92400e;
  --color-warning-tint: #f2e8e2;
  --color-info: #1d4ed8;
  --color-info-tint: #e4eafa;
  --color-progress: #10b981;
  --color-scrim: rgb(9 14 23 / 60%);

  --hero-gradient: linear-gradient(135deg, #0b6b58, #08332f 55%, #0a0f1d);
  --hero-text: #ffffff;
  --hero-text-secondary: #d1fae5;
  --hero-accent: #6ee7b7;
  --hero-track: rgb(255 255 255 / 16%);
  --hero-border: rgb(52 211 153 / 25%);
  --hero-line: rgb(255 255 255 / 12%);

  /* In rem, so that the browser's text size setting applies. */
  --font-caption: 0.8125rem;
  --font-body: 0.9375rem;
  --font-subheading: 1.0625rem;
  --font-heading: 1.25rem;
  --font-title: 1.625rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --color-background: #090e17;
    --color-surface: #111a2e;
    --color-inset: #1b253b;
    --color-border: #1f293d;
    --color-text: #f9fafb;
    --color-text-secondary: #9ca3af;
    --color-primary: #10b981;
    --color-on-primary: #090e17;
    --color-success: #34d399;
    --color-success-tint: #15303b;
    --color-danger: #f87171;
    --color-danger-tint: #2d2436;
    --color-warning: #fbbf24;
    --color-warning-tint: #2d2e2d;
    --color-info: #60a5fa;
    --color-info-tint: #1a2b46;
    --color-scrim: rgb(0 0 0 / 70%);
  }
}
