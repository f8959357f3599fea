import type { MixingModelId } from './mixing/mixing-model';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  appearance: Appearance;
  mixingModelId: MixingModelId;
  /** The last target color of the Mix tab. */
  lastTargetHex: string | null;
  /** ISO time of the last saved backup. */
  lastBackupAt: string | null;
  /** The photo that the Reference tab last had open. */
  lastPhotoId: string | null;
}
