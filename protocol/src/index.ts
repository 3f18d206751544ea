export * from './frame';
export * from './screen/model';
export * from './auth/httpClient';
export * from './auth/relayUrl';
export * from './auth/tokenSession';
export * from './socket/connectionState';
export * from './socket/heartbeat';
export * from './socket/reconnectingSocket';
export * from './timer';
export * from './image';
export * from './requestError';
export type * from './generated/types.gen';
export * from './generated/zod.gen';
export * from './screen/bodyLimit';
export * from './screen/decoder';
export * from './screen/encoder';
export {
  ACK_THRESHOLD_BYTE_COUNT,
  DEFLATE_FLUSH_TRAILER,
  MAX_BODY_BYTE_COUNT,
  ScreenDecodeError,
} from './screen/format';
export * from './screen/palette';
export * from './screen/rows';
