import { getElement } from '../common/dom.js';
import { showErrors } from './messages.js';

/** @typedef {import('./upload-batch.js').UploadBatch} UploadBatch */

export const content = getElement(document, 'main', HTMLElement);

let renderedHtml = content.innerHTML;

/** @param {string} requirementId */
function findItem(requirementId) {
  return content.querySelector(`[data-requirement-id="${requirementId}"]`);
}

/** @param {UploadBatch} batch */
function describeProgress({ status, fileNumber, fileCount, progressFraction }) {
  const position = fileCount > 1 ? ` ${fileNumber} de ${fileCount}` : '';
  if (status === 'preparing') return 'Preparando…';
  if (status === 'waiting') return 'En espera';
  if (status === 'paused') return `Sin enviar${position && ` el archivo${position}`}`;
  if (progressFraction >= 1) return `Guardando${position}…`;
  return `Subiendo${position} · ${Math.floor(progressFraction * 100)}%`;
}

/**
 * Shows the progress, errors and controls of `batch` in its requirement's row.
 *
 * @param {UploadBatch} batch
 */
export function renderBatch(batch) {
  const item = findItem(batch.options.requirementId);
  if (!item) return;
  const isActive = batch.status !== 'finished';
  const isPaused = batch.status === 'paused';
  const hadFocus = item.contains(document.activeElement);

  const hiddenBySelector = {
    '.item-caption, .reject-reason, [data-action="upload"]': isActive,
    '.upload-caption, [data-action="cancel"]': !isActive,
    '[data-action="retry"]': !isPaused,
    progress: batch.status !== 'uploading',
  };
  for (const [selector, isHidden] of Object.entries(hiddenBySelector)) {
    item.querySelectorAll(selector).forEach((part) => part.toggleAttribute('hidden', isHidden));
  }
  getElement(item, '.upload-caption', HTMLElement).textContent = describeProgress(batch);
  getElement(item, 'progress', HTMLProgressElement).value = batch.progressFraction * 100;
  showErrors(
    getElement(item, '.upload-errors', HTMLElement),
    isPaused ? [...batch.refusalMessages, batch.pauseMessage] : batch.refusalMessages,
  );

  if (hadFocus && !item.querySelector(':focus:not([hidden])')) {
    getElement(item, '.item-label', HTMLElement).focus({ preventScroll: true });
  }
}

/** @param {string} requirementId */
export function scrollToItem(requirementId) {
  findItem(requirementId)?.scrollIntoView({ block: 'nearest' });
}

/** @param {Element} toggle The button that shows or hides a row's list of files. */
export function toggleFileList(toggle) {
  const isExpanded = toggle.getAttribute('aria-expanded') !== 'true';
  toggle.setAttribute('aria-expanded', String(isExpanded));
  getElement(content, `#${toggle.getAttribute('aria-controls')}`, HTMLElement).hidden = !isExpanded;
}

/**
 * Replaces the content with that of `page`, keeping the open file lists and the focus.
 *
 * @param {Document} page
 */
export function replaceContent(page) {
  const newContent = getElement(page, 'main', HTMLElement);
  // A needless replacement would lose a screen reader's position.
  if (newContent.innerHTML === renderedHtml) return;
  renderedHtml = newContent.innerHTML;

  const expandedIds = Array.from(
    content.querySelectorAll('[aria-expanded="true"]'),
    (toggle) => toggle.id,
  );
  const focusedId = content.querySelector(':focus')?.id;

  content.replaceChildren(...newContent.childNodes);

  for (const toggleId of expandedIds) {
    const toggle = document.getElementById(toggleId);
    if (toggle) toggleFileList(toggle);
  }
  if (focusedId !== undefined) {
    const target = document.getElementById(focusedId) ?? document.getElementById('greeting');
    target?.focus({ preventScroll: true });
  }
}
