/* The meeting page. Video sits on the dark hero colours in both themes. */

:root {
  --stage-background: #090e17;
  --stage-overlay: rgb(9 14 23 / 72%);
  --stage-control: #1b253b;
  --stage-danger: #b91c1c;
}

.meeting-steps {
  display: flex;
  flex-direction: column;
  gap: 12px;
  list-style: none;
  text-align: start;
}

.meeting-steps li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.meeting-steps .icon-tile {
  font-weight: 700;
}

.page-centered .meeting-steps,
.page-centered .button {
  align-self: stretch;
}

.page-centered .button {
  margin-top: 8px;
}

.meeting-time {
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.25;
}

.meeting-link {
  display: block;
  overflow-wrap: anywhere;
  -webkit-user-select: all;
  user-select: all;
}

.centered {
  text-align: center;
}

.stage video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.mirrored {
  transform: scaleX(-1);
}

.stage {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  background: var(--hero-gradient);
  color: var(--hero-text);
}

.stage-message {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 24px;
  text-align: center;
}

.stage-message .icon-circle {
  margin-bottom: 8px;
  background: var(--hero-track);
  color: var(--hero-accent);
}

.stage-message p {
  color: var(--hero-text-secondary);
}

/* Controls */

.controls {
  display: flex;
  justify-content: center;
  gap: 12px;
}

.control {
  display: grid;
  width: 56px;
  height: 56px;
  overflow: hidden;
  padding: 0;
  border: 1px solid var(--hero-line);
  border-radius: 50%;
  background: var(--stage-control);
  color: var(--hero-text);
  cursor: pointer;
  touch-action: manipulation;
}

.control:active {
  opacity: 0.75;
}

.control:disabled {
  opacity: 0.5;
  cursor: default;
}

.control-face {
  display: grid;
  place-items: center;
}

.control .icon {
  width: 24px;
  height: 24px;
}

.control-face-off {
  background: var(--hero-text);
  color: var(--stage-background);
}

.control-hang-up {
  background: var(--stage-danger);
}

.control-hang-up .icon {
  transform: rotate(135deg);
}

/* Preview */

.preview {
  min-height: 100dvh;
}

.preview .stage {
  flex: 1;
  min-height: 280px;
  max-height: 560px;
  padding-bottom: 64px;
  border-radius: 24px;
}

.preview .controls {
  position: absolute;
  inset: auto 0 16px;
}

.camera-notice {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--color-warning-tint);
  color: var(--color-warning);
  font-size: var(--font-caption);
}

/* Call */

.call {
  position: fixed;
  inset: 0;
}

.call #remote-video {
  background: var(--stage-background);
  object-fit: contain;
  opacity: 0;
}

.call.has-remote-video #remote-video {
  opacity: 1;
}

/* Transparent, not hidden, so that screen readers still announce the status. */
.call.has-remote-video .stage-message {
  opacity: 0;
}

.call-header {
  position: absolute;
  inset: max(16px, env(safe-area-inset-top)) 128px auto max(16px, env(safe-area-inset-left));
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 8px;
}

.call-label {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 6px 12px;
  border-radius: 16px;
  background: var(--stage-overlay);
  font-size: var(--font-caption);
}

.call .self-view {
  position: absolute;
  inset: max(16px, env(safe-area-inset-top)) max(16px, env(safe-area-inset-right)) auto auto;
  width: 100px;
  height: 136px;
  border: 1px solid var(--hero-line);
  border-radius: 16px;
  background: var(--stage-control);
}

.call-footer {
  position: absolute;
  inset: auto 16px max(20px, env(safe-area-inset-bottom));
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
}

.call .controls {
  padding: 10px;
  border-radius: 38px;
  background: var(--stage-overlay);
}

/* On a phone in landscape, the icon would push the status under the controls. */
@media (max-height: 420px) {
  .call .stage-message .icon-circle {
    display: none;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .call:not([data-status='connected']) .stage-message .icon-circle {
    animation: pulse 1.8s ease-out infinite;
  }
}

@keyframes pulse {
  from {
    box-shadow: 0 0 0 0 var(--hero-track);
  }

  to {
    box-shadow: 0 0 0 24px transparent;
  }
}
