/** Entry point of the portal page: connects its controls to uploads, dialogs and the server. */

import { getElement } from '../common/dom.js';
import { PortalApi, RequestError } from './api.js';
import { clearCameraState, openCamera } from './camera.js';
import { content, renderBatch, replaceContent, scrollToItem, toggleFileList } from './checklist.js';
import { askPassword, confirmRequest } from './dialogs.js';
import { announceMessage, hideToast, showToast } from './messages.js';
import { UploadBatch } from './upload-batch.js';
import { batches, hasUnfinishedBatch, resumeBatches, runNextBatch } from './upload-queue.js';

/** @typedef {{ requirementId: string, label: string, hint: string }} Requirement */

const REFRESH_RETRY_DELAY_MS = 15_000;
const LOST_PHOTO_MESSAGE =
  'Tu teléfono cerró esta página y la foto no llegó. Tómala con tu app de cámara y súbela con «Elegir fotos o archivos».';

const consentDialog = getElement(document, '#consent-dialog', HTMLDialogElement);
const sourceDialog = getElement(document, '#source-dialog', HTMLDialogElement);
const removeDialog = getElement(document, '#remove-dialog', HTMLDialogElement);
const cameraInput = getElement(document, '#camera-input', HTMLInputElement);
const filesInput = getElement(document, '#files-input', HTMLInputElement);

const api = new PortalApi(String(content.dataset.portalPath), showInvalidLinkPage);
const maxFileBytes = Number(content.dataset.maxFileBytes);
let hasConsent = content.dataset.hasConsent === 'true';

/** @type {Requirement | undefined} The requirement that the file inputs upload to. */
let selectedRequirement;
let latestRefreshNumber = 0;
/** @type {number | undefined} */
let refreshTimer;

/**
 * For background requests, whose failure needs no message: the next refresh makes up for it.
 *
 * @param {unknown} error
 */
function ignoreRequestError(error) {
  if (!(error instanceof RequestError)) throw error;
}

function showInvalidLinkPage() {
  // With no batch left, the browser does not ask before reloading.
  batches.clear();
  location.reload();
}

async function refreshContent() {
  const refreshNumber = ++latestRefreshNumber;
  clearTimeout(refreshTimer);
  const page = await api.fetchPage().catch(ignoreRequestError);
  if (refreshNumber === latestRefreshNumber) {
    if (page) replaceContent(page);
    else refreshTimer = setTimeout(refreshContent, REFRESH_RETRY_DELAY_MS);
  }
  batches.forEach(renderBatch);
}

function resumeRequests() {
  resumeBatches();
  void refreshContent();
}

/**
 * @param {HTMLElement} control
 * @returns {Requirement} The requirement of the row or toast that contains `control`.
 */
function getRequirement(control) {
  const { dataset } = /** @type {HTMLElement} */ (control.closest('[data-requirement-id]'));
  return {
    requirementId: String(dataset.requirementId),
    label: String(dataset.label),
    hint: String(dataset.hint),
  };
}

/** @param {Requirement} requirement */
async function chooseSource(requirement) {
  hideToast();
  hasConsent ||= await confirmRequest(consentDialog, () => api.recordConsent());
  if (!hasConsent) return;
  selectedRequirement = requirement;
  getElement(sourceDialog, 'h2', HTMLElement).textContent = requirement.label;
  getElement(sourceDialog, '.dialog-subject', HTMLElement).textContent = requirement.hint;
  sourceDialog.showModal();
}

/**
 * @param {Requirement} requirement
 * @param {UploadBatch} batch
 */
async function showBatchResult(requirement, batch) {
  // After a stored file the row waits for its new content, rather than show "Subir" meanwhile.
  if (batch.storedCount === 0) renderBatch(batch);
  await refreshContent();
  if (batch.refusalMessages.length > 0) {
    scrollToItem(requirement.requirementId);
  } else if (batch.storedCount > 0) {
    const files = batch.storedCount === 1 ? '1 archivo' : `${batch.storedCount} archivos`;
    showToast(`Recibimos ${files} de ${requirement.label}`, requirement);
  }
}

/** @param {HTMLInputElement} input */
function startBatch(input) {
  const requirement = selectedRequirement;
  const files = Array.from(input.files ?? []);
  // Otherwise choosing the same file again fires no change event.
  input.value = '';
  if (!requirement || files.length === 0) return;

  const { requirementId, label } = requirement;
  const batch = new UploadBatch({
    api,
    requirementId,
    maxFileBytes,
    askPassword,
    onProgress: renderBatch,
    onWait: () => {
      renderBatch(batch);
      runNextBatch();
    },
    onPause: () => {
      renderBatch(batch);
      runNextBatch();
      // A link that is refused in the middle of a large upload looks like a dropped connection.
      void refreshContent();
    },
    onFinish: () => {
      runNextBatch();
      void showBatchResult(requirement, batch);
    },
  });
  batches.set(requirementId, batch);
  sourceDialog.close();
  renderBatch(batch);
  scrollToItem(requirementId);
  announceMessage(`Subiendo ${label}`);
  void batch.prepare(files, { isFromCamera: input === cameraInput });
}

/** @param {HTMLElement} control */
async function removeFile(control) {
  const { fileId, description } = control.dataset;
  const { label } = getRequirement(control);
  hideToast();
  getElement(removeDialog, '.dialog-subject', HTMLElement).textContent = `${label}: ${description}`;
  const isRemoved = await confirmRequest(removeDialog, () => api.removeFile(String(fileId)));
  await refreshContent();
  if (isRemoved) showToast(`Quitamos el archivo de ${label}`);
}

/** @type {Record<string, (control: HTMLElement) => unknown>} Keyed by `data-action`. */
const clickHandlers = {
  upload: (control) => chooseSource(getRequirement(control)),
  cancel: (control) => batches.get(getRequirement(control).requirementId)?.cancel(),
  retry: (control) => batches.get(getRequirement(control).requirementId)?.resume(),
  remove: removeFile,
  'toggle-files': toggleFileList,
  'open-camera': () => openCamera(cameraInput),
  'open-files': () => filesInput.click(),
  'close-dialog': (control) => control.closest('dialog')?.close(),
  'close-toast': hideToast,
};

document.addEventListener('click', ({ target }) => {
  const control = target instanceof Element && target.closest('[data-action]');
  if (control instanceof HTMLElement) clickHandlers[String(control.dataset.action)]?.(control);
});

for (const input of [cameraInput, filesInput]) {
  input.addEventListener('change', () => startBatch(input));
}

cameraInput.addEventListener('cancel', clearCameraState);
sourceDialog.addEventListener('close', clearCameraState);

// Opening the camera or another app can drop the connection of a running upload.
document.addEventListener('visibilitychange', () => {
  if (document.visibilityState === 'visible') resumeRequests();
});

window.addEventListener('online', resumeRequests);

window.addEventListener('beforeunload', (event) => {
  if (hasUnfinishedBatch()) event.preventDefault();
});

if (clearCameraState()) showToast(LOST_PHOTO_MESSAGE);
api.recordOpening().catch(ignoreRequestError);
