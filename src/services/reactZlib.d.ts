declare module 'react-zlib-js/buffer' {
  export interface ZlibBuffer extends Uint8Array {
    toString(encoding?: 'utf8'): string;
  }
  const Buffer: {
    from(bytes: Uint8Array): ZlibBuffer;
    from(buffer: ArrayBufferLike, byteOffset: number, length: number): ZlibBuffer;
    from(text: string, encoding: 'base64'): ZlibBuffer;
    concat(chunks: Uint8Array[]): ZlibBuffer;
    byteLength(text: string): number;
  };
  export default Buffer;
}

declare module 'react-zlib-js' {
  import type { ZlibBuffer } from 'react-zlib-js/buffer';

  export interface InflateStream {
    write(chunk: ZlibBuffer, callback: () => void): boolean;
    read(): ZlibBuffer | null;
    on(event: 'data', listener: (chunk: ZlibBuffer) => void): void;
    on(event: 'error', listener: (error: Error) => void): void;
  }
  const zlib: {
    createInflateRaw(): InflateStream;
    inflateSync(input: ZlibBuffer, options?: { dictionary: ZlibBuffer }): ZlibBuffer;
  };
  export default zlib;
}
