import type { ReactElement } from 'react';
import { Text } from '@/components/text';
import { MATERIALS_BY_PAINT_ID } from '@/domain/catalog/paint-materials';
import { getPigmentName } from '@/domain/catalog/pigment-names';
import type { Paint } from '@/domain/paint';
import { FactList } from './fact-list';
import { Section } from './section';

export function PigmentSection({ paint: { id, pigments } }: { paint: Paint }): ReactElement {
  if (pigments.length > 0) {
    const facts = pigments.map((code) => ({ label: code, value: getPigmentName(code) ?? '' }));
    return (
      <Section title={pigments.length === 1 ? 'Single pigment' : 'Pigments'}>
        <FactList facts={facts} />
      </Section>
    );
  }

  const material = MATERIALS_BY_PAINT_ID[id];
  return (
    <Section title="Pigment">
      {material ? (
        <FactList facts={[{ label: 'Made from', value: material }]} />
      ) : (
        <Text variant="note" tone="muted">
          No pigment code is listed for this paint.
        </Text>
      )}
    </Section>
  );
}
