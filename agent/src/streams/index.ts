export { ScreenPublisher } from './screenPublisher';
export { ScreenStream } from './screenStream';
export { PeerStreams } from './peerStreams';
