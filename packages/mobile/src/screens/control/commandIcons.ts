// One icon for each kind of command.

import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Megaphone from 'lucide-react-native/icons/megaphone';

export const COMMAND_ICONS = {
  lock: Lock,
  unlock: LockOpen,
  honk: Megaphone,
  flash: Lightbulb,
};
