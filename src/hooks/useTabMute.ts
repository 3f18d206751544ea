import type { Tab } from '@roamtab/protocol';
import { useTranslation } from 'react-i18next';
import { useMuteTab } from '../api/tabs';
import { showToast } from '../store/toastStore';
import { showErrorToast } from './showErrorToast';

/** Returns the function that mutes or unmutes a tab, and confirms it with a toast. */
export function useTabMute(): (tab: Tab) => void {
  const { t } = useTranslation('tabs');
  const { mutateAsync } = useMuteTab();
  return ({ id, isMuted }) => {
    mutateAsync({ id, isMuted: !isMuted }).then(
      () => showToast(t(isMuted ? 'unmutedToast' : 'mutedToast')),
      showErrorToast,
    );
  };
}
