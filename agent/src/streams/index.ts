export { ScreenPublisher } from './screenPublisher';
export { ScreenStream } from './screenStream';
export { StreamManager } from './streamManager';
