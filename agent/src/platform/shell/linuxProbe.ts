import { readFileSync, readlinkSync } from 'node:fs';
import { basename } from 'node:path';

import { isShellName, type Foreground, type ProcessProbe } from './shellProcess';

const INTERPRETER_PATTERN = /^(?:node|node-MainThread|MainThread|python[\d.]*|ruby|perl)$/;
/** Index of `tpgid` among the fields of /proc/PID/stat that follow the command name. */
const FOREGROUND_GROUP_FIELD_INDEX = 5;

/** A process can end, or belong to another user, at any time. */
function readOrNull(read: () => string): string | null {
  try {
    return read();
  } catch {
    return null;
  }
}

function readProcFile(pid: number, name: string): string | null {
  return readOrNull(() => readFileSync(`/proc/${pid}/${name}`, 'utf8'));
}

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
    const stat = readProcFile(this.shellPid, 'stat');
    const fields = stat?.slice(stat.lastIndexOf(')') + 2).split(' ');
    const groupId = Number(fields?.[FOREGROUND_GROUP_FIELD_INDEX]);
    if (!(groupId > 0)) {
      return null;
    }
    // The leader of a pipeline's group can end before the other members.
    const name = readProgramName(groupId) ?? this.shellName;
    // After `exec claude`, the shell's process id belongs to a program.
    const isShell = groupId === this.shellPid && (name === this.shellName || isShellName(name));
    return { groupId, name, isShell };
  }

  getDirectory(): string | null {
    const path = readOrNull(() => readlinkSync(`/proc/${this.shellPid}/cwd`));
    return path?.replace(/ \(deleted\)$/, '') ?? null;
  }
}
