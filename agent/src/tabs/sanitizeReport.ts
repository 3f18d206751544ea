import type { Prompt, TabReport } from '@roamtab/protocol';

// The relay's limits, from `TabReport` and `Prompt` in server/openapi.json.
const MAX_NAME_LENGTH = 255;
const MAX_PATH_LENGTH = 4096;
const MAX_LINE_LENGTH = 2000;
const MAX_LINE_COUNT = 200;
export const MAX_LAUNCH_COMMAND_LENGTH = 262_144;
/** Keeps the `hello` of an agent whose tabs all wait below the relay's message size. */
const MAX_CONTEXT_LENGTH = 8000;

const ELLIPSIS = '…';

/** The relay's parser refuses lone surrogates, and its database refuses NUL. */
function sanitizeText(text: string, maxLength: number): string {
  const shortText = text.length > maxLength ? text.slice(0, maxLength - 1) + ELLIPSIS : text;
  return shortText.replace(/[\0\p{Surrogate}]/gu, '\ufffd');
}

/** Splits long lines, so that a command is shown whole, and marks text that does not fit. */
function fitContextLines(lines: string[]): string[] {
  const text = sanitizeText(lines.join('\n'), MAX_CONTEXT_LENGTH);
  const parts = text.match(new RegExp(`[^\\n]{1,${MAX_LINE_LENGTH / 2}}`, 'gu')) ?? [];
  return parts.length > MAX_LINE_COUNT ? [...parts.slice(0, MAX_LINE_COUNT - 1), ELLIPSIS] : parts;
}

function sanitizePrompt(prompt: Prompt): Prompt {
  return {
    ...prompt,
    question: sanitizeText(prompt.question, MAX_LINE_LENGTH),
    contextLines: fitContextLines(prompt.contextLines),
    options: prompt.options
      .slice(0, MAX_LINE_COUNT)
      .map(label => sanitizeText(label, MAX_LINE_LENGTH)),
  };
}

/** Makes a report valid whatever a program wrote: one invalid tab would fail the agent's `hello`. */
export function sanitizeReport(report: TabReport): TabReport {
  const { title, programName, cwd, launchCommand, prompt } = report;
  return {
    ...report,
    title: sanitizeText(title, MAX_NAME_LENGTH),
    programName: sanitizeText(programName, MAX_NAME_LENGTH),
    cwd: sanitizeText(cwd, MAX_PATH_LENGTH),
    launchCommand: launchCommand && sanitizeText(launchCommand, MAX_LAUNCH_COMMAND_LENGTH),
    prompt: prompt && sanitizePrompt(prompt),
  };
}
