import { readlinkSync } from 'node:fs';
import { basename } from 'node:path';

import { isProcessBusy, listGroupMembers, readOrNull, readProcFile, readStat } from './procfs';
import { isShellName, type Foreground, type ProcessProbe } from './shellProcess';

const INTERPRETER_PATTERN = /^(?:node|node-MainThread|MainThread|python[\d.]*|ruby|perl)$/;

function readProgramName(pid: number): string | null {
  // A program may put its arguments into its name, as npm does.
  const name = readProcFile(pid, 'comm')?.split(/\s/)[0];
  if (name === undefined || !INTERPRETER_PATTERN.test(name)) {
    return name ?? null;
  }
  const script = readProcFile(pid, 'cmdline')?.split('\0')[1];
  return script && !script.startsWith('-') ? basename(script) : name;
}

export class LinuxProbe implements ProcessProbe {
  constructor(
    private readonly shellPid: number,
    private readonly shellName: string,
  ) {}

  getForeground(): Foreground | null {
    const groupId = this.readForegroundGroupId();
    if (groupId <= 0) {
      return null;
    }
    const name = readProgramName(groupId) ?? this.readMemberName(groupId) ?? this.shellName;
    // After `exec claude`, the shell's process id belongs to a program.
    const isShell = groupId === this.shellPid && (name === this.shellName || isShellName(name));
    return { groupId, name, isShell };
  }

  getDirectory(): string | null {
    const path = readOrNull(() => readlinkSync(`/proc/${this.shellPid}/cwd`));
    return path?.replace(/ \(deleted\)$/, '') ?? null;
  }

  isForegroundBusy(): boolean {
    const pids = listGroupMembers(this.shellPid, this.readForegroundGroupId());
    return pids.length > 0 && pids.every(isProcessBusy);
  }

  private readForegroundGroupId(): number {
    return readStat(this.shellPid)?.foregroundGroupId ?? 0;
  }

  /** The leader of a pipeline's group can end before the other members, as in `cat log | less`. */
  private readMemberName(groupId: number): string | null {
    const [pid] = listGroupMembers(this.shellPid, groupId);
    return pid === undefined ? null : readProgramName(pid);
  }
}
