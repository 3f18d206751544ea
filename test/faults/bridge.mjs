// Runs in a tab and connects its PTY to the test's socket, whose path is the only argument.
import { connect } from 'node:net';

process.stdin.setRawMode(true);
const socket = connect(process.argv[2]).on('close', () => process.exit());
process.stdin.pipe(socket).pipe(process.stdout);
