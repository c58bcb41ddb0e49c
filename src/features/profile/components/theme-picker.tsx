import type { ReactElement } from 'react';

import { SegmentedControl, type Segment } from '@/components/ui/segmented-control';
import type { Settings } from '@/services/storage/records/settings';
import { useSettingsStore } from '@/stores/stores-context';

import { useSaveSettings } from '../hooks/use-save-settings';

const THEME_SEGMENTS: Segment<Settings['theme']>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];

export function ThemePicker(): ReactElement {
  const selectedTheme = useSettingsStore((state) => state.settings.theme);
  const saveSettings = useSaveSettings();
  return (
    <SegmentedControl
      segments={THEME_SEGMENTS}
      selectedValue={selectedTheme}
      onSelect={(theme) => saveSettings({ theme })}
    />
  );
}
