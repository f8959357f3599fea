import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { MixSetting } from '@/domain/advice/measures';

interface SettingActions {
  setSetting: (setting: MixSetting) => void;
  setRatioA: (ratioA: number) => void;
  setWater: (water: number) => void;
}

const SettingContext = createContext<MixSetting | null>(null);
const SettingActionsContext = createContext<SettingActions | null>(null);

interface SettingProviderProps {
  initialSetting: MixSetting;
  children: ReactNode;
}

/** Holds the editor's ratio and water. As a context, a slider step re-renders only its readers. */
export function SettingProvider({ initialSetting, children }: SettingProviderProps): ReactElement {
  const [setting, setSetting] = useState(initialSetting);
  const actions = useMemo<SettingActions>(
    () => ({
      setSetting: ({ ratioA, water }) => setSetting({ ratioA, water }),
      setRatioA: (ratioA) => setSetting(({ water }) => ({ ratioA, water })),
      setWater: (water) => setSetting(({ ratioA }) => ({ ratioA, water })),
    }),
    [],
  );
  return (
    <SettingActionsContext value={actions}>
      <SettingContext value={setting}>{children}</SettingContext>
    </SettingActionsContext>
  );
}

export function useMixSetting(): MixSetting {
  const setting = useContext(SettingContext);
  if (!setting) throw new Error('useMixSetting requires a SettingProvider ancestor.');
  return setting;
}

export function useSettingActions(): SettingActions {
  const actions = useContext(SettingActionsContext);
  if (!actions) throw new Error('useSettingActions requires a SettingProvider ancestor.');
  return actions;
}
