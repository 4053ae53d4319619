import { getElement } from '../common/dom.js';
import { RequestError } from './api.js';
import { showErrors } from './messages.js';

const passwordDialog = getElement(document, '#password-dialog', HTMLDialogElement);
const passwordInput = getElement(passwordDialog, 'input', HTMLInputElement);

/**
 * @param {HTMLDialogElement} dialog
 * @param {string[]} messages
 */
function showDialogErrors(dialog, messages) {
  showErrors(getElement(dialog, '.dialog-errors', HTMLElement), messages);
}

/**
 * @param {HTMLDialogElement} dialog
 * @returns {Promise<boolean>} Whether the dialog closed through its confirm button.
 */
function showDialog(dialog) {
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => resolve(dialog.returnValue === 'confirm'), {
      once: true,
    });
  });
}

/**
 * Shows `dialog` and calls `sendRequest` on confirmation. A failure stays in the open dialog.
 *
 * @param {HTMLDialogElement} dialog
 * @param {() => Promise<void>} sendRequest
 * @returns {Promise<boolean>} Whether the request succeeded.
 */
export function confirmRequest(dialog, sendRequest) {
  const confirmButton = getElement(dialog, '[value="confirm"]', HTMLButtonElement);
  showDialogErrors(dialog, []);
  getElement(dialog, 'form', HTMLFormElement).onsubmit = async (event) => {
    event.preventDefault();
    confirmButton.disabled = true;
    try {
      await sendRequest();
      dialog.close('confirm');
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      showDialogErrors(dialog, [error.userMessage]);
    } finally {
      confirmButton.disabled = false;
    }
  };
  return showDialog(dialog);
}

/**
 * @param {string} fileName
 * @param {string} [errorMessage] Why the previous password failed.
 * @returns {Promise<string | undefined>} The password, or `undefined` if the client declines.
 */
export async function askPassword(fileName, errorMessage) {
  getElement(passwordDialog, '.dialog-subject', HTMLElement).textContent = fileName;
  passwordInput.setAttribute('aria-invalid', String(errorMessage !== undefined));
  showDialogErrors(passwordDialog, errorMessage ? [errorMessage] : []);
  const password = (await showDialog(passwordDialog)) ? passwordInput.value : undefined;
  passwordInput.value = '';
  return password;
}
