import { Canvas, Fill, Shader, type Uniforms } from '@shopify/react-native-skia';
import { useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Size } from '@/domain/photo/raster';
import { useMeasuredSize } from '../use-measured-size';
import { useRuntimeShader } from './skia-resources';
import type { Wash } from './wash';
import { createWashUniforms, WASH_SHADER_SOURCE } from './wash-shader';

interface LargeWashProps extends Wash {
  /** Fills the left half with this flat color, touching the wash. */
  targetHex?: string;
  /** The color in words, for screen readers. */
  label: string;
  /** Must set the height. */
  className: string;
}

interface WashCanvasProps {
  size: Size;
  uniforms: SharedValue<Uniforms>;
}

function WashCanvas({ size, uniforms }: WashCanvasProps): ReactElement {
  const shader = useRuntimeShader(WASH_SHADER_SOURCE);
  return (
    <Canvas colorSpace="srgb" style={size}>
      <Fill>
        <Shader source={shader} uniforms={uniforms} />
      </Fill>
    </Canvas>
  );
}

/** New uniforms reach the canvas as a shared value, which spares Skia a render of its own tree. */
function SizedWash({ size, uniforms }: { size: Size; uniforms: Uniforms }): ReactElement {
  const sharedUniforms = useSharedValue(uniforms);
  useLayoutEffect(() => sharedUniforms.set(uniforms), [sharedUniforms, uniforms]);
  return <WashCanvas size={size} uniforms={sharedUniforms} />;
}

/** Draws with a Skia canvas, so use one a screen and never in a list. Put it on a PaperCard. */
export function LargeWash({ targetHex, label, className, ...wash }: LargeWashProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View accessible role="img" aria-label={label} className={className} onLayout={handleLayout}>
      {size && <SizedWash size={size} uniforms={createWashUniforms(wash, size, targetHex)} />}
    </View>
  );
}
