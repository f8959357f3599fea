import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Texture } from './texture';
import { computeWashLayerColors, selectGrainLevel } from './texture-compensation';
import type { Wash } from './wash';
import { SHEEN_TEXTURE, WASH_TEXTURES } from './wash-textures';

const GRADIENT_START = { x: 0.08, y: 0.4 };
const GRADIENT_END = { x: 1, y: 0.6 };

const styles = StyleSheet.create({
  // Inset, so that rounding to pixels never shows the color beyond the texture.
  underlay: { position: 'absolute', top: 1, right: 1, bottom: 1, left: 1 },
  halfUnderlay: { position: 'absolute', top: 1, right: 1, bottom: 1, left: 0 },
});

const MIRROR_STYLES = [
  undefined,
  { transform: [{ scaleY: -1 }] },
  { transform: [{ scaleX: -1 }] },
  { transform: [{ scale: -1 }] },
];

interface WashLayersProps extends Wash {
  shape: keyof typeof WASH_TEXTURES;
  /** Any integer from 0. It mirrors the texture, so that neighboring swatches differ. */
  variation?: number;
}

/** Fills its parent with a wash made of cheap views: the color under a texture. */
export function WashLayers({
  hexes,
  effects = [],
  shape,
  variation = 0,
}: WashLayersProps): ReactElement {
  const textures = WASH_TEXTURES[shape][effects.includes('granulating') ? 'coarse' : 'fine'];
  const grainLevel = selectGrainLevel(hexes[0]);
  const { underlayHexes, sheenOpacity } = computeWashLayerColors({ hexes, effects }, grainLevel);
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
      {sheenOpacity > 0 && <Texture source={SHEEN_TEXTURE} style={{ opacity: sheenOpacity }} />}
      <Texture
        source={textures[grainLevel]}
        style={MIRROR_STYLES[variation % MIRROR_STYLES.length]}
      />
    </>
  );
}
