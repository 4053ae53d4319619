ul {
  padding: 0;
  list-style: none;
}

.portal > .subheading {
  margin-top: -2px;
}

/* Keeps the last control, and any focused one, clear of the toast. */
html:has(#toast:not([hidden])) {
  padding-bottom: 72px;
  scroll-padding-bottom: 96px;
}

.steps {
  display: flex;
  gap: 4px;
}

.step {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background: var(--hero-track);
}

.step-reached {
  background: var(--hero-accent);
}

.all-done {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 24px;
  text-align: center;
}

.footer-link {
  display: grid;
  align-self: center;
  place-items: center;
  min-height: 44px;
  margin-top: -12px;
  padding-inline: 16px;
  text-decoration: none;
}

/* Checklist items */

.item {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.item-text {
  flex: 1 1 7rem;
}

.item-label {
  font-size: inherit;
}

.item > progress,
.upload-errors,
.retry-button,
.reject-reason,
.file-list {
  flex-basis: 100%;
}

.upload-errors {
  display: grid;
  gap: 8px;
}

.upload-errors:empty,
.dialog-subject:empty,
.dialog-errors:empty {
  display: none;
}

.dialog-errors {
  text-align: start;
}

.cancel-button {
  color: var(--color-text-secondary);
}

progress {
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--color-inset);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: var(--color-inset);
}

progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--color-progress);
}

progress::-moz-progress-bar {
  border-radius: 4px;
  background: var(--color-progress);
}

.received-list {
  padding: 0 14px;
}

.received-list > .item {
  padding-block: 8px;
  min-height: 61px;
}

.received-list > .item + .item {
  border-top: 1px solid var(--color-border);
}

/* The negative margin makes a 44px target without making the row taller. */
.files-toggle {
  position: relative;
  display: flex;
  align-items: center;
  width: calc(100% + 10px);
  gap: 2px;
  margin: -20px -10px -6px 0;
  padding: 20px 0 6px;
  border: 0;
  background: none;
  font-family: inherit;
  line-height: inherit;
  text-align: start;
  cursor: pointer;
}

.files-toggle .icon {
  width: 14px;
  height: 14px;
}

.files-toggle[aria-expanded='true'] .icon {
  rotate: 180deg;
}

.file-list {
  margin-bottom: 6px;
  padding-inline: 12px;
  border-radius: 12px;
  background: var(--color-inset);
}

.file {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--color-text-secondary);
}

.file .caption {
  flex: 1;
}

/* Overlays */

.sheet {
  width: min(100%, 480px);
  margin-bottom: 0;
  padding-bottom: max(12px, env(safe-area-inset-bottom));
  border-radius: 24px 24px 0 0;
}

@media (prefers-reduced-motion: no-preference) {
  .sheet[open],
  .toast {
    animation: slide-up 200ms ease-out;
  }

  progress::-webkit-progress-value {
    transition: width 150ms linear;
  }
}

@keyframes slide-up {
  from {
    translate: 0 100%;
  }
}

.toast {
  position: fixed;
  inset: auto 16px max(16px, env(safe-area-inset-bottom));
  display: flex;
  align-items: center;
  gap: 4px;
  max-width: 448px;
  margin-inline: auto;
  padding: 6px 4px 6px 16px;
  border-color: var(--color-text-secondary);
  box-shadow: 0 8px 24px rgb(0 0 0 / 20%);
}

.toast-message {
  flex: 1;
  font-size: var(--font-caption);
  font-weight: 700;
}

.toast-close {
  color: var(--color-text-secondary);
}

/* Privacy notice */

.back-link {
  align-self: flex-start;
  gap: 4px;
}

.privacy-notice {
  gap: 4px;
  line-height: 1.6;
}

.privacy-notice > p + * {
  margin-top: 12px;
}
