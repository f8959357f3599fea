import type { ReactElement } from 'react';
import type { StarterSet } from '@/domain/catalog/starter-sets';
import { MAX_PALETTE_NAME_LENGTH } from '@/domain/palette';
import { createNameKey, createUniqueName, normalizeName } from '@/domain/text';
import { useCreatePalette, usePalettes } from '@/hooks/use-palettes';
import { StarterSetList } from '../starter-set-list';

interface StarterPalettesProps {
  /** Names the new palette. If blank, the palette takes the starter set's name. */
  typedName?: string;
  onCreated: (paletteId: string) => void;
}

/** Creates a palette from a starter set in one tap. A name that is taken gets a suffix. */
export function StarterPalettes({ typedName = '', onCreated }: StarterPalettesProps): ReactElement {
  const { data: palettes = [] } = usePalettes();
  const creation = useCreatePalette();

  async function createStarterPalette(starterSet: StarterSet): Promise<void> {
    const usedKeys = new Set(palettes.map((palette) => createNameKey(palette.name)));
    const baseName = normalizeName(typedName) || starterSet.name;
    const name = usedKeys.has(createNameKey(baseName))
      ? createUniqueName(baseName, 'starter', MAX_PALETTE_NAME_LENGTH, usedKeys)
      : baseName;
    onCreated(await creation.mutateAsync({ name, paintIds: starterSet.paintIds }));
  }

  return <StarterSetList onSelect={createStarterPalette} />;
}
