import type { Computer } from '@roamtab/protocol';
import { useRef, useState } from 'react';
import { useOpenTab } from '../api/tabs';
import { getErrorMessage } from '../i18n/errorMessage';

/** On a fast link a tab opens between the two taps of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 600;

interface LaunchTarget {
  /** Identifies the row that shows the progress. */
  id: string;
  path: string;
  command?: string | null;
}

interface TabLauncher {
  pendingId: string | null;
  failure: { target: LaunchTarget; message: string } | null;
  launchTab(computer: Computer, target: LaunchTarget): void;
}

export function useTabLauncher(onOpened: (tabId: string, computerId: string) => void): TabLauncher {
  const { mutate } = useOpenTab();
  const [pendingId, setPendingId] = useState<string | null>(null);
  const [failure, setFailure] = useState<TabLauncher['failure']>(null);
  const isInDoubleTapInterval = useRef(false);

  function launchTab(computer: Computer, target: LaunchTarget): void {
    if (pendingId !== null || isInDoubleTapInterval.current) {
      return;
    }
    isInDoubleTapInterval.current = true;
    setTimeout(() => (isInDoubleTapInterval.current = false), DOUBLE_TAP_INTERVAL_MS);
    setPendingId(target.id);
    setFailure(null);
    mutate(
      { computerId: computer.id, cwd: target.path, command: target.command ?? undefined },
      {
        onSuccess: tabId => onOpened(tabId, computer.id),
        onError(error) {
          isInDoubleTapInterval.current = false;
          setFailure({ target, message: getErrorMessage(error, computer.name) });
        },
        onSettled: () => setPendingId(null),
      },
    );
  }

  return { pendingId, failure, launchTab };
}
