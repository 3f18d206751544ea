import type { Tab } from '@roamtab/protocol';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DockPosition } from '../../hooks/terminal/useDockPosition';
import type { KeySender } from '../../hooks/terminal/useKeySender';
import type { TextSender } from '../../hooks/terminal/useTextSender';
import { createThemedStyles, sizes, terminalSizes } from '../../theme';
import { AnswerBar } from './AnswerBar';
import { Composer } from './Composer';
import { InputConfirmationSheet } from './InputConfirmationSheet';
import { Keypad } from './Keypad';
import { MoreKeysSheet } from './MoreKeysSheet';
import { UploadList } from './UploadList';

/** The dock's height with an empty draft and nothing above the keypad. */
export function getDockRestingHeight(keyRowCount: number, bottomInset: number): number {
  const topEdgeHeight = sizes.border + terminalSizes.keyInset;
  return topEdgeHeight + keyRowCount * sizes.touchTarget + terminalSizes.composerRow + bottomInset;
}

interface TerminalDockProps {
  tab: Tab;
  keyRowCount: 1 | 2;
  position: DockPosition;
  /** Leaves one row, with the keypad in the header's position, where the keyboard takes the rest. */
  isCompact: boolean;
  isDisabled: boolean;
  /** The answers omit their question, so they are hidden while the grid may show an earlier one. */
  isScreenCurrent: boolean;
  sendKey: KeySender;
  textSender: TextSender;
  /** Shown beside the composer. */
  header: ReactNode;
  /** Shown at the dock's top. */
  children: ReactNode;
  onComposerFocus(): void;
}

/** All of the tab's input: answers, keypad and composer, above the keyboard. */
export function TerminalDock({
  tab,
  keyRowCount,
  position,
  isCompact,
  isDisabled,
  isScreenCurrent,
  sendKey,
  textSender,
  header,
  children,
  onComposerFocus,
}: TerminalDockProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isMoreKeysOpen, setIsMoreKeysOpen] = useState(false);
  const { launchCommand, prompt } = tab;
  const keypadProps = {
    isDisabled,
    sendKey,
    onPaste: textSender.sendClipboard,
    onMoreKeys: () => setIsMoreKeysOpen(true),
    onLaunch: launchCommand === null ? undefined : () => textSender.sendText(launchCommand),
  };
  return (
    <Animated.View
      onLayout={position.onDockLayout}
      style={[
        styles.dock,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        position.dockStyle,
      ]}
    >
      {!isCompact && (
        <>
          {children}
          <UploadList tabId={tab.id} />
          <AnswerBar tabId={tab.id} prompt={isScreenCurrent ? prompt : null} />
          <Keypad layout={keyRowCount === 1 ? 'oneRow' : 'twoRows'} {...keypadProps} />
        </>
      )}
      <View style={styles.bottomRow}>
        {isCompact ? <Keypad layout="scrollingRow" {...keypadProps} /> : header}
        <Composer
          tabId={tab.id}
          isDisabled={isDisabled}
          isCompact={isCompact}
          isSending={textSender.isSendingDraft}
          onFocus={onComposerFocus}
          onSend={textSender.sendDraft}
        />
      </View>
      <MoreKeysSheet
        isOpen={isMoreKeysOpen}
        sendKey={sendKey}
        onClose={() => setIsMoreKeysOpen(false)}
      />
      <InputConfirmationSheet sender={textSender} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: terminalSizes.keyInset,
    backgroundColor: colors.page,
    borderTopColor: colors.cardBorder,
    borderTopWidth: sizes.border,
  },
  bottomRow: { flexDirection: 'row', alignItems: 'flex-end' },
}));
