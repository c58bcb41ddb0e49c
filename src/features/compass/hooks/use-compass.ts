import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { RootNavigation } from '@/navigation/routes';
import type { CompassOption } from '@/services/api/types';
import type { DraftSource } from '@/services/storage/records/draft';
import { useContentStore } from '@/stores/stores-context';

type CompassKind = CompassOption['kind'];

export interface CompassPickerModel {
  title: string;
  labels: string[];
  /** How many labels fill about two rows on a phone, so that all three pickers fit. */
  collapsedCount: number;
  selectedLabel: string | undefined;
  /** Selects `label`, or clears it if it is already selected. */
  toggleLabel(label: string): void;
}

interface Compass {
  pickers: CompassPickerModel[];
  beginDraft(): void;
}

const PICKERS: { kind: CompassKind; title: string; collapsedCount: number }[] = [
  { kind: 'mood', title: 'Mood', collapsedCount: 7 },
  { kind: 'form', title: 'Form', collapsedCount: 5 },
  { kind: 'constraint', title: 'Constraint', collapsedCount: 5 },
];

export function useCompass(source: DraftSource | undefined): Compass {
  const navigation = useNavigation<RootNavigation>();
  const options = useContentStore((state) => state.library.compass);
  const [selection, setSelection] = useState<Partial<Record<CompassKind, string>>>({});

  function beginDraft(): void {
    const promptId = source?.kind === 'prompt' ? source.id : undefined;
    navigation.replace('Editor', {
      draftId: randomUUID(),
      setup: { ...selection, source, promptId },
    });
  }

  return {
    pickers: PICKERS.map(({ kind, title, collapsedCount }) => ({
      title,
      collapsedCount,
      labels: options.filter((option) => option.kind === kind).map(({ label }) => label),
      selectedLabel: selection[kind],
      toggleLabel: (label) =>
        setSelection({ ...selection, [kind]: selection[kind] === label ? undefined : label }),
    })),
    beginDraft,
  };
}
