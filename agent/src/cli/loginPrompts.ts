import { parseRelayUrl } from '@roamtab/protocol';

import { askUser, isInteractive } from './prompts';

const METHOD_USAGE = 'Without a terminal, give --code, or --email and --password-stdin.';

function getRelayUrlProblem(text = ''): string | undefined {
  try {
    parseRelayUrl(text);
    return undefined;
  } catch (error) {
    return (error as Error).message;
  }
}

export async function askRelayUrl(previousUrl: string | undefined): Promise<string> {
  if (previousUrl && !isInteractive()) {
    return previousUrl;
  }
  return askUser("Give the relay's address with --relay.", ({ text }) =>
    text({
      message: "The relay's address",
      placeholder: 'https://relay.example.com',
      initialValue: previousUrl,
      validate: getRelayUrlProblem,
    }),
  );
}

export function askIsCodeChosen(): Promise<boolean> {
  return askUser(METHOD_USAGE, ({ select }) =>
    select({
      message: 'How do you want to sign in?',
      options: [
        { value: true, label: 'With a short code, entered in the app' },
        { value: false, label: 'With e-mail and password' },
      ],
    }),
  );
}

export function askEmail(): Promise<string> {
  return askUser(METHOD_USAGE, ({ text }) =>
    text({
      message: 'E-mail',
      validate: value => (value?.includes('@') ? undefined : 'Enter your e-mail address.'),
    }),
  );
}

export function askPassword(): Promise<string> {
  return askUser(METHOD_USAGE, ({ password }) =>
    password({
      message: 'Password',
      validate: value => (value ? undefined : 'Enter your password.'),
    }),
  );
}
