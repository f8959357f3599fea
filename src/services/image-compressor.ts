import type { Image } from 'react-native-compressor';

export type CompressorOptions = NonNullable<Parameters<typeof Image.compress>[1]>;

export interface ImageCompressor {
  /**
   * Where `compress` cannot safely take the file at `uri`, resolves to a temporary copy of at most
   * `maxEdge` pixels, or rejects if the file is undecodable. Elsewhere resolves to null.
   */
  createSafeCopy(uri: string, maxEdge: number): Promise<string | null>;
  /**
   * `Image.compress` of react-native-compressor. On iOS it decodes at full size on the JavaScript
   * thread, and an undecodable file ends the process.
   */
  compress(uri: string, options: CompressorOptions): Promise<string>;
}
