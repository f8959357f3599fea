import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { WashSwatch } from '@/components/swatch/wash-swatch';
import { Text, type Tone } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { capitalize } from '@/domain/advice/capitalize';
import {
  convertRatioToParts,
  describeConsistency,
  describeParts,
  formatPartCount,
  formatRatio,
} from '@/domain/advice/measures';
import { hasPaint } from '@/domain/catalog/palette-membership';
import type { Paint } from '@/domain/paint';
import type { Recipe } from '@/domain/recipe';
import { usePalettes } from '@/hooks/use-palettes';
import { getPaintHref } from '../routes';
import { PaintSwatch } from '../shared/paint-swatch';
import { RatioBar } from '../shared/ratio-bar';

const SWATCH_CLASSES = 'h-11 w-14';

interface IngredientProps {
  picture: ReactNode;
  name: string;
  caption: string;
  captionTone?: Tone;
  amount: string;
}

function Ingredient(props: IngredientProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5 py-1.5">
      {props.picture}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-1">
        <View className="grow basis-[58%]">
          <Text variant="bodyMedium">{props.name}</Text>
          {props.caption !== '' && (
            <Text variant="caption" tone={props.captionTone ?? 'muted'}>
              {props.caption}
            </Text>
          )}
        </View>
        <Text variant="heading">{props.amount}</Text>
      </View>
    </View>
  );
}

interface PaintIngredientProps {
  name: string;
  hex: string;
  partCount: number;
  /** Undefined if the paint has been deleted. */
  paint: Paint | undefined;
}

function PaintIngredient({ name, hex, partCount, paint }: PaintIngredientProps): ReactElement {
  const palettes = usePalettes().data;
  const amount = formatPartCount(partCount);
  if (!paint) {
    return (
      <Ingredient
        picture={<WashSwatch hexes={[hex]} shape="wide" className={SWATCH_CLASSES} />}
        name={name}
        caption="Paint removed"
        captionTone="danger"
        amount={amount}
      />
    );
  }
  const isUnowned = palettes?.every((palette) => !hasPaint(palette, paint.id));
  return (
    <Touchable
      label={`${name}, ${amount}${isUnowned ? ', not in your palettes' : ''}`}
      accessibilityHint="Opens the paint’s details"
      onPress={() => router.navigate(getPaintHref(paint.id))}
    >
      <Ingredient
        picture={<PaintSwatch paint={paint} className={SWATCH_CLASSES} />}
        name={name}
        caption={isUnowned ? 'Not in your palettes' : paint.pigments.join(' ')}
        captionTone={isUnowned ? 'danger' : 'muted'}
        amount={amount}
      />
    </Touchable>
  );
}

interface IngredientsCardProps {
  recipe: Recipe;
  paintA: Paint | undefined;
  paintB: Paint | undefined;
}

export function IngredientsCard({ recipe, paintA, paintB }: IngredientsCardProps): ReactElement {
  const { paintAName, paintAHex, paintBName, paintBHex, ratioA, water } = recipe;
  const { partsA, partsB } = convertRatioToParts(ratioA);
  return (
    <Card className="px-3 py-1.5">
      <PaintIngredient name={paintAName} hex={paintAHex} partCount={partsA} paint={paintA} />
      <PaintIngredient name={paintBName} hex={paintBHex} partCount={partsB} paint={paintB} />
      <View className="mb-1.5 gap-1.5 border-b border-border pb-2.5 pt-1.5">
        <RatioBar paintAHex={paintAHex} paintBHex={paintBHex} ratioA={ratioA} />
        <Text variant="caption" tone="muted">
          {formatRatio(ratioA)} · {describeParts(ratioA)}
        </Text>
      </View>
      <Ingredient
        picture={
          <View
            className={`items-center justify-center rounded-swatch bg-sunken ${SWATCH_CLASSES}`}
          >
            <Icon icon={Droplet} />
          </View>
        }
        name="Water"
        caption={capitalize(describeConsistency(water))}
        amount={`${water}%`}
      />
    </Card>
  );
}
