import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { computeWashLayerColors } from './texture-compensation';
import type { Wash } from './wash';
import { SHEEN_TEXTURE, WASH_TEXTURES } from './wash-textures';

const GRADIENT_START = { x: 0.08, y: 0.4 };
const GRADIENT_END = { x: 1, y: 0.6 };

const styles = StyleSheet.create({
  // Inset, so that rounding to pixels never shows the color beyond the outline texture.
  underlay: { position: 'absolute', top: 1, right: 1, bottom: 1, left: 1 },
  halfUnderlay: { position: 'absolute', top: 1, right: 1, bottom: 1, left: 0 },
  texture: { position: 'absolute', width: '100%', height: '100%' },
});

interface TextureProps {
  source: number;
  opacity: number;
  variation: number;
}

function Texture({ source, opacity, variation }: TextureProps): ReactElement {
  const transform = [{ scaleX: variation & 2 ? -1 : 1 }, { scaleY: variation & 1 ? -1 : 1 }];
  return (
    <Image
      source={source}
      resizeMode="stretch"
      fadeDuration={0}
      style={[styles.texture, { opacity, transform }]}
    />
  );
}

interface WashLayersProps extends Wash {
  shape: keyof typeof WASH_TEXTURES;
  /** Any integer. It mirrors the textures, so that neighboring swatches differ. */
  variation?: number;
}

/**
 * Fills its parent with a wash made of cheap views: the color, a white grain over it, and an
 * outline that is opaque paper outside the brushed edge.
 */
export function WashLayers({
  hexes,
  effects = [],
  shape,
  variation = 0,
}: WashLayersProps): ReactElement {
  const textures = WASH_TEXTURES[shape][effects.includes('granulating') ? 'coarse' : 'fine'];
  const { underlayHexes, grainOpacity, sheenOpacity } = computeWashLayerColors({ hexes, effects });
  const [firstHex, secondHex, ...otherHexes] = underlayHexes;
  const underlayStyle = shape === 'half' ? styles.halfUnderlay : styles.underlay;

  return (
    <>
      {hexes.length === 1 ? (
        <View style={[underlayStyle, { backgroundColor: firstHex }]} />
      ) : (
        <LinearGradient
          colors={[firstHex, secondHex, ...otherHexes]}
          start={GRADIENT_START}
          end={GRADIENT_END}
          style={underlayStyle}
        />
      )}
      <Texture source={textures.grain} opacity={grainOpacity} variation={variation} />
      {sheenOpacity > 0 && (
        <Texture source={SHEEN_TEXTURE} opacity={sheenOpacity} variation={variation} />
      )}
      <Texture source={textures.outline} opacity={1} variation={variation} />
    </>
  );
}
