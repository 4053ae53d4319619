import { getElement } from '../common/dom.js';

const errorTemplate = getElement(document, '#error-template', HTMLTemplateElement);
const announcer = getElement(document, '#announcer', HTMLElement);
const toast = getElement(document, '#toast', HTMLElement);

/**
 * Shows `messages` in `container`. An unchanged list is left alone, or a screen reader would
 * repeat it on every progress event.
 *
 * @param {HTMLElement} container
 * @param {string[]} messages
 */
export function showErrors(container, messages) {
  if (container.textContent === messages.join('')) return;
  container.replaceChildren(
    ...messages.map((message) => {
      const fragment = document.importNode(errorTemplate.content, true);
      getElement(fragment, 'span', HTMLElement).textContent = message;
      return fragment;
    }),
  );
}

/** @param {string} message Read aloud by screen readers. */
export function announceMessage(message) {
  announcer.textContent = message;
}

/**
 * @param {string} message
 * @param {import('./main.js').Requirement} [requirement] Adds a button that uploads another file
 *   to it, since its row has moved down the page.
 */
export function showToast(message, requirement) {
  getElement(toast, '.toast-message', HTMLElement).textContent = message;
  getElement(toast, '[data-action="upload"]', HTMLElement).hidden = !requirement;
  Object.assign(toast.dataset, requirement);
  toast.hidden = false;
  announceMessage(message);
}

export function hideToast() {
  toast.hidden = true;
}
