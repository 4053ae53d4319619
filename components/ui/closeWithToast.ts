import { closeScreen } from './closeScreen';
import { showToast } from './toast';

/** The usual end of a saved form. */
export function closeWithToast(message: string): void {
  closeScreen();
  showToast(message);
}
