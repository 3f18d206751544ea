import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Keyboard from 'lucide-react-native/icons/keyboard';
import TextWrap from 'lucide-react-native/icons/text-wrap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { KeySender } from '../../hooks/terminal/useKeySender';
import type { TerminalKey } from '../../services/input/inputSender';
import { terminalSizes } from '../../theme';
import { KeyButton, type KeyButtonProps } from './KeyButton';

const KEY_ROWS = {
  // The arrows form an inverted T, and Enter lies under the right thumb.
  twoRows: [
    ['escape', 'tab', 'shift_tab', 'up', 'paste', 'launch'],
    ['interrupt', 'more', 'left', 'down', 'right', 'newline', 'enter'],
  ],
  oneRow: [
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
  ],
  // The first eight keys are visible without scrolling.
  scrollingRow: [
    [
      'escape',
      'tab',
      'interrupt',
      'left',
      'up',
      'down',
      'right',
      'enter',
      'newline',
      'shift_tab',
      'paste',
      'launch',
      'more',
    ],
  ],
} as const;

type KeypadLayout = keyof typeof KEY_ROWS;
type KeyName = (typeof KEY_ROWS)[KeypadLayout][number][number];

interface KeypadProps {
  layout: KeypadLayout;
  isDisabled: boolean;
  sendKey: KeySender;
  onPaste(): void;
  onMoreKeys(): void;
  /** Undefined if the tab has no launch command. */
  onLaunch: (() => void) | undefined;
}

export function Keypad({
  layout,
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
  const rows = KEY_ROWS[layout].map(names => (
    <View key={names[0]} style={styles.row}>
      {names.map(name => (
        <KeyButton key={name} label={t(`keys.${name}`)} isDisabled={isDisabled} {...keys[name]} />
      ))}
    </View>
  ));
  return layout === 'scrollingRow' ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View style={[styles.keypad, styles.scrollContent]}>{rows}</View>
    </ScrollView>
  ) : (
    <View style={styles.keypad}>{rows}</View>
  );
}

const styles = StyleSheet.create({
  keypad: { paddingHorizontal: terminalSizes.keyInset },
  row: { flexDirection: 'row' },
  scrollView: { flexGrow: 0, width: terminalSizes.composerAccessoryMaxWidth },
  scrollContent: {
    justifyContent: 'center',
    width: terminalSizes.singleKeyRowMinWidth,
    height: terminalSizes.composerRow,
  },
});
