import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { terminalPalette } from '../../theme';
import { CodeBlock } from '../shared/CodeBlock';

/** A diff's sign, after an optional line number. */
const DIFF_SIGN = /^[\s\d]*([+-])/;

const SIGN_COLORS: Record<string, string> = {
  '-': terminalPalette.ansi[1],
  '+': terminalPalette.ansi[2],
};

/** The command or change to approve. Without an added line, dashes are taken for bullets or options. */
export function PromptContext({ text }: { text: string }): ReactElement {
  const lines = text.split('\n').map(line => ({ line, sign: DIFF_SIGN.exec(line)?.[1] ?? '' }));
  if (!lines.some(({ sign }) => sign === '+')) {
    return <CodeBlock text={text} />;
  }
  return (
    <CodeBlock
      text={lines.map(({ line, sign }, index) => (
        <Text key={index} style={{ color: SIGN_COLORS[sign] ?? terminalPalette.foreground }}>
          {index === 0 ? line : `\n${line}`}
        </Text>
      ))}
    />
  );
}
