import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { MatchSwatch } from '@/components/swatch/match-swatch';
import { Text } from '@/components/text';
import { describeMatch } from '@/domain/advice/advise-on-mix';
import { describeColor } from '@/domain/color/describe-color';
import { computeMatchPct, GOOD_MATCH_PCT } from '@/domain/mixing/match';
import { navigateBack } from '../../routes';
import { FactRow } from '../fact-row';
import { Section } from '../section';

const EXAMPLE_TARGET_HEX = '#7FA05C';
const EXAMPLE_MIX_HEXES = ['#81A35C', '#7FAE70', '#A9A04E'];

function MatchExample({ hex }: { hex: string }): ReactElement {
  const matchPct = computeMatchPct(hex, EXAMPLE_TARGET_HEX);
  return (
    <View className="grow basis-20 items-center gap-1">
      <MatchSwatch
        targetHex={EXAMPLE_TARGET_HEX}
        mixHex={hex}
        label={`${describeColor(hex)}, ${matchPct}% match`}
        className="h-20 w-20"
      />
      <Text variant="figure">{matchPct}%</Text>
      <Text variant="caption" tone="muted" className="text-center">
        {describeMatch(matchPct)}
      </Text>
    </View>
  );
}

export function MatchesScreen(): ReactElement {
  return (
    <Screen title="How matches are estimated" onBack={navigateBack}>
      <Card className="flex-row flex-wrap gap-2 px-2 py-4">
        {EXAMPLE_MIX_HEXES.map((hex) => (
          <MatchExample key={hex} hex={hex} />
        ))}
      </Card>
      <Section title="From your paints to a percentage">
        <RowGroup>
          <FactRow title="Every pair is tried">
            Each pair of paints in your palette is tried at every ratio from 5:95 to 95:5, from full
            strength to a pale wash.
          </FactRow>
          <FactRow title="The dry wash is predicted">
            The Pigment model works out how much of each colour of light the two paints absorb, and
            how much white paper shows through.
          </FactRow>
          <FactRow title="It is compared as the eye sees">
            {`100% is the same colour as your target. When the best mix is below ${GOOD_MATCH_PCT}%, the colour is marked as difficult and the app looks for a paint that would help.`}
          </FactRow>
        </RowGroup>
      </Section>
      <Section title="Why your wash may differ">
        <RowGroup>
          <FactRow title="A match is an estimate">
            Real results vary with paper, pigment load, water, lighting, brushwork and brand. Try
            the mix on a scrap of your paper, and let it dry before you judge it.
          </FactRow>
          <FactRow title="Specialist paints are approximate">
            A screen can’t show granulation, shimmer or pearlescence, so these mixes use the paint’s
            base colour and are a guide only.
          </FactRow>
          <FactRow title="Your tube may not be the catalogue’s">
            Open a paint in your palette and choose Match my paint to take its colour from your own
            swatch.
          </FactRow>
        </RowGroup>
      </Section>
    </Screen>
  );
}
