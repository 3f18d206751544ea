import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeySender } from '../../hooks/terminal/useKeySender';
import { spacing, terminalSizes } from '../../theme';
import { SectionCaption } from '../shared/SectionCaption';
import { Sheet } from '../shared/Sheet';
import { KeyButton } from './KeyButton';

const EDITING_KEYS = [
  { name: 'home', text: 'Home' },
  { name: 'end', text: 'End' },
  { name: 'page_up', text: 'PgUp' },
  { name: 'page_down', text: 'PgDn' },
  { name: 'backspace', icon: Delete },
] as const;

// Ctrl+\ sends SIGQUIT, and Ctrl+_ is the line editor's undo.
const CONTROL_KEY_ROWS = ['ABCDEFG', 'HIJKLMN', 'OPQRSTU', 'VWXYZ\\_'];

function getControlCharacter(character: string): string {
  return String.fromCharCode(character.charCodeAt(0) & 0x1f);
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
      <View style={styles.row}>
        {EDITING_KEYS.map(({ name, ...legend }) => (
          <KeyButton
            key={name}
            {...legend}
            label={t(`keys.${name}`)}
            isRepeating
            onPress={() => sendKey({ kind: 'key', data: name })}
          />
        ))}
      </View>
      <View style={styles.section}>
        <SectionCaption title={t('keys.control')} />
        <View>
          {CONTROL_KEY_ROWS.map(characters => (
            <View key={characters} style={styles.row}>
              {Array.from(characters, character => (
                <KeyButton
                  key={character}
                  label={`Ctrl+${character}`}
                  text={`^${character}`}
                  onPress={() => {
                    sendKey({ kind: 'raw', data: getControlCharacter(character) });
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
