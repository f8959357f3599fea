import { useRoute } from 'expo-router/react-navigation';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useSampleSource } from '@/hooks/use-photos';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import { parseHandoverParams } from './route-params';

const DEFAULT_TARGET_HEX = '#8FA863';
/** The target is stored once it has stayed unchanged for this long. */
const STORE_DELAY_MS = 400;

export interface MixTarget {
  targetHex: string;
  /** Set only while the target is the color of the sample that was handed over. */
  sampleId: string | undefined;
  setTargetHex: (hex: string) => void;
}

/** Owns the Mix screen's target: restores it, accepts one from the route, and stores changes. */
export function useMixTarget(): MixTarget {
  const storedHex = useSetting('lastTargetHex') ?? DEFAULT_TARGET_HEX;
  const [targetHex, setTargetHex] = useState(storedHex);

  // Each navigation brings a new `params` object, so the same sample can be handed over again.
  const { params } = useRoute();
  const handover = useMemo(() => parseHandoverParams(params), [params]);
  const [accepted, setAccepted] = useState<{ params: unknown; sampleId?: string } | null>(null);
  if (handover && params !== accepted?.params) {
    setAccepted({ params, sampleId: handover.sampleId });
    setTargetHex(handover.target);
  }

  const { mutate: updateSettings } = useUpdateSettings();
  // Not `storedHex`: a link can open a second Mix screen, and each would undo the other's write.
  const lastWrittenHex = useRef(storedHex);
  useEffect(() => {
    if (targetHex === lastWrittenHex.current) return;
    const timeout = setTimeout(() => {
      lastWrittenHex.current = targetHex;
      updateSettings({ lastTargetHex: targetHex });
    }, STORE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [targetHex, updateSettings]);

  const sample = useSampleSource(accepted?.sampleId).data?.sample;
  return { targetHex, sampleId: sample?.hex === targetHex ? sample.id : undefined, setTargetHex };
}
