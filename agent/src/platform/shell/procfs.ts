import { readdirSync, readFileSync } from 'node:fs';

/** The kernel functions in which a thread waits for a timer, a child, a pipe, a lock or a signal. */
const UNRELATED_WAIT_PATTERN = /nanosleep|^do_wait$|pipe_(?:read|write)|futex|sigsuspend/;
/** Bounds the work on a large parallel build. */
const MAX_PROCESS_COUNT = 200;

export interface ProcessStat {
  state: string;
  groupId: number;
  foregroundGroupId: number;
}

/** A process can end, or belong to another user, at any time. */
export function readOrNull<Value>(read: () => Value): Value | null {
  try {
    return read();
  } catch {
    return null;
  }
}

/** `id` is that of a process or a thread. */
export function readProcFile(id: number, name: string): string | null {
  return readOrNull(() => readFileSync(`/proc/${id}/${name}`, 'utf8'));
}

export function readStat(id: number): ProcessStat | null {
  const stat = readProcFile(id, 'stat');
  if (!stat) {
    return null;
  }
  const [state = '', , groupId, , , foregroundGroupId] = stat
    .slice(stat.lastIndexOf(')') + 2)
    .split(' ');
  return { state, groupId: Number(groupId), foregroundGroupId: Number(foregroundGroupId) };
}

function listThreadIds(pid: number): number[] {
  return readOrNull(() => readdirSync(`/proc/${pid}/task`))?.map(Number) ?? [];
}

/** The members of a process group among `rootPid` and its descendants; empty if there are too many. */
export function listGroupMembers(rootPid: number, groupId: number): number[] {
  const pids = [rootPid];
  for (const pid of pids) {
    for (const threadId of listThreadIds(pid)) {
      const children = readProcFile(pid, `task/${threadId}/children`)?.match(/\d+/g) ?? [];
      pids.push(...children.map(Number));
    }
    if (pids.length > MAX_PROCESS_COUNT) {
      return [];
    }
  }
  return pids.filter(pid => readStat(pid)?.groupId === groupId);
}

/** True if each thread computes, has ended, or waits for something that cannot be a terminal. */
export function isProcessBusy(pid: number): boolean {
  return listThreadIds(pid).every(
    threadId =>
      /[RDZX]/.test(readStat(threadId)?.state ?? 'X') ||
      UNRELATED_WAIT_PATTERN.test(readProcFile(threadId, 'wchan') ?? ''),
  );
}
