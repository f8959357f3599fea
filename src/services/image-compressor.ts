import type { Image } from 'react-native-compressor';

export type CompressorOptions = NonNullable<Parameters<typeof Image.compress>[1]>;

export interface ImageCompressor {
  /** Rejects if `compress` would end the process on the file at `uri`. */
  assertDecodable(uri: string): Promise<void>;
  /** `Image.compress` of react-native-compressor. On iOS an undecodable file ends the process. */
  compress(uri: string, options: CompressorOptions): Promise<string>;
}
