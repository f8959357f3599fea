import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { ColorPicker } from '@/components/color-picker/color-picker';
import { useMixTarget, type MixTarget } from './use-mix-target';

const TargetContext = createContext<MixTarget | null>(null);

/** The target changes on each frame of a drag. As a context, it re-renders only its readers. */
export function TargetProvider({ children }: { children: ReactNode }): ReactElement {
  return <TargetContext value={useMixTarget()}>{children}</TargetContext>;
}

export function useTarget(): MixTarget {
  const target = useContext(TargetContext);
  if (!target) throw new Error('useTarget requires a TargetProvider ancestor.');
  return target;
}

export function TargetPicker(): ReactElement {
  const { targetHex, setTargetHex } = useTarget();
  return <ColorPicker label="Target colour" hex={targetHex} onChange={setTargetHex} />;
}
