import type { ReactElement } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';

const FILL_STYLE: ImageStyle = { position: 'absolute', width: '100%', height: '100%' };

interface TextureProps {
  source: number;
  style?: StyleProp<ImageStyle>;
}

/** A bundled image stretched over its parent. */
export function Texture({ source, style }: TextureProps): ReactElement {
  return (
    <Image source={source} resizeMode="stretch" fadeDuration={0} style={[FILL_STYLE, style]} />
  );
}
