const RESET_KITTY_FLAGS = '\x1b[<99u\x1b[=0u';

/**
 * Returns a terminal to its default modes from any state, and keeps the text and the cursor of its
 * normal screen. Write it to a window that detaches or loses the agent.
 */
export const WINDOW_RESET_SEQUENCE = [
  '\x18', // Cancels an unfinished sequence.
  '\x1b[?2026l',
  // Leaving the alternate screen restores a saved cursor even if that screen was not active, so it
  // is entered first. Entering it twice keeps the normal screen's saved cursor.
  `\x1b[?1049h${RESET_KITTY_FLAGS}\x1b[?1049l`,
  RESET_KITTY_FLAGS,
  '\x1b7\x1b[r\x1b8', // Resetting the scroll region moves the cursor.
  '\x1b[!p', // A soft reset turns origin mode off without moving the cursor.
  ...[1, 5, 9, 45, 1000, 1002, 1003, 1004, 1005, 1006, 1015, 1016, 2004, 2031, 2048].map(
    mode => `\x1b[?${mode}l`,
  ),
  '\x1b[?7h\x1b[?25h\x1b[4l\x1b[20l\x1b>', // Autowrap, cursor, insert, newline and keypad modes.
  '\x1b[>4m\x1b[0 q\x1b]112\x1b\\', // modifyOtherKeys, cursor shape and cursor colour.
  '\x1b(B\x0f\x1b[0m\x1b]8;;\x1b\\', // Character set, text attributes and link.
].join('');
