import { createCancelledError, createUsageError } from './exitCode';

type PromptLibrary = typeof import('@clack/prompts');

export function isInteractive(): boolean {
  return Boolean(process.stdin.isTTY && process.stdout.isTTY);
}

/** Shows one prompt. Without a terminal to ask in, fails with `usageMessage`. */
export async function askUser<Answer>(
  usageMessage: string,
  showPrompt: (library: PromptLibrary) => Promise<Answer>,
): Promise<Exclude<Answer, symbol>> {
  if (!isInteractive()) {
    throw createUsageError(usageMessage);
  }
  const library = await import('@clack/prompts');
  const answer = await showPrompt(library);
  if (library.isCancel(answer)) {
    throw createCancelledError();
  }
  return answer as Exclude<Answer, symbol>;
}
