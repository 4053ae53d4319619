/* Layout, text and controls that the web pages share. */

*,
*::before,
*::after {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font:
    var(--font-body) / 1.4 Cairo,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

a {
  color: var(--color-success);
}

:focus-visible {
  outline: 2px solid var(--color-info);
  outline-offset: 2px;
}

[tabindex='-1']:focus {
  outline: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* Layout */

.page,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.page {
  max-width: 480px;
  margin-inline: auto;
  padding: max(24px, env(safe-area-inset-top)) 16px max(24px, env(safe-area-inset-bottom));
}

.page-centered {
  min-height: 90dvh;
  align-items: center;
  justify-content: center;
  text-align: center;
}

.card {
  padding: 14px 16px;
  border: 1px solid var(--color-border);
  border-radius: 20px;
  background: var(--color-surface);
}

.hero {
  position: relative;
  isolation: isolate;
  display: flex;
  flex-direction: column;
  gap: 8px;
  overflow: hidden;
  padding: 17px 19px;
  border-radius: 24px;
  box-shadow: inset 0 0 0 1px var(--hero-border);
  background: var(--hero-gradient);
  color: var(--hero-text);
}

/* Two concentric hairline arches. */
.hero::before,
.hero::after {
  content: '';
  position: absolute;
  z-index: -1;
  inset: 10px -54px -1px auto;
  width: 212px;
  border: 1px solid var(--hero-line);
  border-radius: 106px 106px 0 0;
}

.hero::after {
  inset: 31px -33px -1px auto;
  width: 170px;
}

.hero .caption {
  color: var(--hero-text-secondary);
}

/* Text */

.title {
  font-size: var(--font-title);
  line-height: 1.25;
}

.heading {
  font-size: var(--font-heading);
}

.subheading {
  font-size: var(--font-subheading);
}

.caption {
  font-size: var(--font-caption);
}

.caption,
.secondary {
  color: var(--color-text-secondary);
}

.error-text {
  display: flex;
  gap: 8px;
  color: var(--color-danger);
  font-size: var(--font-caption);
}

/* Icons */

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.icon-tile,
.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  background: var(--tone-tint, var(--color-success-tint));
  color: var(--tone, var(--color-success));
}

.icon-tile {
  width: 40px;
  height: 40px;
  border-radius: 12px;
}

.icon-circle {
  width: 64px;
  height: 64px;
  border-radius: 50%;
}

.icon-circle .icon {
  width: 30px;
  height: 30px;
}

.tone-info {
  --tone: var(--color-info);
  --tone-tint: var(--color-info-tint);
}

.tone-danger {
  --tone: var(--color-danger);
  --tone-tint: var(--color-danger-tint);
}

/* Controls */

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 52px;
  padding: 4px 16px;
  border: 1px solid transparent;
  border-radius: 16px;
  background: var(--color-primary);
  color: var(--color-on-primary);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
}

.button:active {
  opacity: 0.75;
}

.button:disabled {
  opacity: 0.5;
  cursor: default;
}

.button-small {
  min-height: 44px;
  border-radius: 14px;
}

.button-secondary {
  border-color: var(--color-border);
  background: var(--color-inset);
  color: var(--color-text);
}

.button-danger {
  background: var(--color-danger-tint);
  color: var(--color-danger);
}

.button-text {
  min-height: 44px;
  padding-inline: 0;
  background: none;
  color: var(--tone, var(--color-success));
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  text-align: start;
}

.input {
  width: 100%;
  min-height: 48px;
  padding-inline: 14px;
  border: 1px solid var(--color-border);
  border-radius: 12px;
  background: var(--color-inset);
  color: inherit;
  font: inherit;
  /* iOS zooms the page when a field under 16px gets focus. */
  font-size: 1rem;
}

.input[aria-invalid='true'] {
  border-color: var(--color-danger);
}

.dialog {
  width: min(100% - 32px, 400px);
  max-width: none;
  margin: auto;
  padding: 24px 20px 20px;
  border: 1px solid var(--color-border);
  border-radius: 24px;
  background: var(--color-surface);
  color: inherit;
  text-align: center;
}

.dialog::backdrop {
  background: var(--color-scrim);
}

.dialog .icon-circle {
  align-self: center;
}
