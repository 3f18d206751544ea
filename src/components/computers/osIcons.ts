import type { OperatingSystem } from '@roamtab/protocol';
import Laptop from 'lucide-react-native/icons/laptop';
import Monitor from 'lucide-react-native/icons/monitor';
import Server from 'lucide-react-native/icons/server';
import type { IconGlyph } from '../shared/Icon';

export const OS_ICONS: Record<OperatingSystem, IconGlyph> = {
  macos: Laptop,
  windows: Monitor,
  linux: Server,
};
