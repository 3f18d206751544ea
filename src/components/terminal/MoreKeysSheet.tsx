import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeySender } from '../../hooks/terminal/useKeySender';
import { spacing, terminalSizes } from '../../theme';
import { SectionCaption } from '../shared/SectionCaption';
import { Sheet } from '../shared/Sheet';
import { KeyButton } from './KeyButton';

const EDITING_KEY_ROWS = [
  ['home', 'end', 'backspace'],
  ['page_up', 'page_down'],
] as const;

const LETTER_ROWS = ['ABCDEFG', 'HIJKLMN', 'OPQRST', 'UVWXYZ'];

function getControlCharacter(letter: string): string {
  return String.fromCharCode(letter.charCodeAt(0) & 0x1f);
}

interface MoreKeysSheetProps {
  isOpen: boolean;
  sendKey: KeySender;
  onClose(): void;
}

/** Editing keys leave the sheet open, since they come in runs. A control key closes it. */
export function MoreKeysSheet({ isOpen, sendKey, onClose }: MoreKeysSheetProps): ReactElement {
  const { t } = useTranslation('terminal');
  return (
    <Sheet isOpen={isOpen} title={t('keys.more')} onClose={onClose}>
      <View>
        {EDITING_KEY_ROWS.map(keys => (
          <View key={keys[0]} style={styles.row}>
            {keys.map(key => (
              <KeyButton
                key={key}
                label={t(`keys.${key}`)}
                text={t(`keys.${key}`)}
                isRepeating
                onPress={() => sendKey({ kind: 'key', data: key })}
              />
            ))}
          </View>
        ))}
      </View>
      <View style={styles.section}>
        <SectionCaption title={t('keys.control')} />
        <View>
          {LETTER_ROWS.map(letters => (
            <View key={letters} style={styles.row}>
              {Array.from(letters, letter => (
                <KeyButton
                  key={letter}
                  label={`Ctrl+${letter}`}
                  text={`^${letter}`}
                  onPress={() => {
                    sendKey({ kind: 'raw', data: getControlCharacter(letter) });
                    onClose();
                  }}
                />
              ))}
            </View>
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  row: { flexDirection: 'row', marginHorizontal: -terminalSizes.keyInset },
});
