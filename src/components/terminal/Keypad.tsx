import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Keyboard from 'lucide-react-native/icons/keyboard';
import TextWrap from 'lucide-react-native/icons/text-wrap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeySender } from '../../hooks/terminal/useKeySender';
import type { TerminalKey } from '../../services/input/inputSender';
import { terminalSizes } from '../../theme';
import { KeyButton, type KeyButtonProps } from './KeyButton';

// The arrows form an inverted T, and Enter lies under the right thumb.
const DOUBLE_ROWS = [
  ['escape', 'tab', 'shift_tab', 'up', 'paste', 'launch'],
  ['interrupt', 'more', 'left', 'down', 'right', 'newline', 'enter'],
] as const;

const SINGLE_ROW = [
  [
    'escape',
    'tab',
    'shift_tab',
    'interrupt',
    'more',
    'left',
    'up',
    'down',
    'right',
    'paste',
    'launch',
    'newline',
    'enter',
  ],
] as const;

type KeyName = (typeof DOUBLE_ROWS)[number][number];

interface KeypadProps {
  rowCount: 1 | 2;
  isDisabled: boolean;
  sendKey: KeySender;
  onPaste(): void;
  onMoreKeys(): void;
  /** Undefined if the tab has no launch command. */
  onLaunch: (() => void) | undefined;
}

export function Keypad({
  rowCount,
  isDisabled,
  sendKey,
  onPaste,
  onMoreKeys,
  onLaunch,
}: KeypadProps): ReactElement {
  const { t } = useTranslation('terminal');
  const bindKey = (key: TerminalKey) => () => sendKey({ kind: 'key', data: key });
  const keys: Record<KeyName, Omit<KeyButtonProps, 'label'>> = {
    escape: { text: 'Esc', onPress: bindKey('escape') },
    tab: { text: 'Tab', onPress: bindKey('tab') },
    shift_tab: { text: '⇧Tab', onPress: bindKey('shift_tab') },
    interrupt: { text: '^C', tone: 'error', onPress: bindKey('interrupt') },
    left: { icon: ArrowLeft, isRepeating: true, onPress: bindKey('left') },
    up: { icon: ArrowUp, isRepeating: true, onPress: bindKey('up') },
    down: { icon: ArrowDown, isRepeating: true, onPress: bindKey('down') },
    right: { icon: ArrowRight, isRepeating: true, onPress: bindKey('right') },
    newline: { icon: TextWrap, onPress: bindKey('newline') },
    enter: { icon: CornerDownLeft, tone: 'accent', onPress: bindKey('enter') },
    paste: { text: t('keys.paste'), onPress: onPaste },
    more: { icon: Keyboard, onPress: onMoreKeys },
    launch: {
      text: t('keys.launch'),
      columnCount: 2,
      isDisabled: isDisabled || !onLaunch,
      onPress: () => onLaunch?.(),
    },
  };
  return (
    <View style={styles.keypad}>
      {(rowCount === 1 ? SINGLE_ROW : DOUBLE_ROWS).map(names => (
        <View key={names[0]} style={styles.row}>
          {names.map(name => (
            <KeyButton
              key={name}
              label={t(`keys.${name}`)}
              isDisabled={isDisabled}
              {...keys[name]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { paddingHorizontal: terminalSizes.keyInset },
  row: { flexDirection: 'row' },
});
