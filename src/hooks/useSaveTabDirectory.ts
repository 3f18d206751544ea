import type { Tab } from '@roamtab/protocol';
import { useTranslation } from 'react-i18next';
import { useComputers } from '../api/computers';
import { useSavedDirectories, useSaveDirectory } from '../api/savedDirectories';
import { getDisplayPath } from '../services/displayPath';
import { filterByComputer, suggestLabel } from '../services/savedDirectories';
import { showToast } from '../store/toastStore';
import { showErrorToast } from './showErrorToast';

/**
 * Returns the function that saves a tab's directory for its computer. The launch command is left
 * out: it can hold a secret, and the relay stores saved commands.
 */
export function useSaveTabDirectory(): (tab: Tab) => void {
  const { t } = useTranslation('directories');
  const computers = useComputers().data ?? [];
  const directories = useSavedDirectories().data ?? [];
  const { mutateAsync, isPending } = useSaveDirectory();
  return ({ computerId, cwd }) => {
    const path = getDisplayPath(cwd, computers.find(({ id }) => id === computerId)?.homeDirectory);
    if (filterByComputer(directories, computerId).some(saved => [path, cwd].includes(saved.path))) {
      showToast(t('alreadySaved'));
    } else if (!isPending) {
      mutateAsync({ computerId, path, label: suggestLabel(cwd) }).then(
        () => showToast(t('saved')),
        showErrorToast,
      );
    }
  };
}
