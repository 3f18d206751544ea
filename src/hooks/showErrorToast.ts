import { getErrorMessage } from '../i18n/errorMessage';
import { showToast } from '../store/toastStore';

/** Reports the failure of an action that has no form to show it in. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}
