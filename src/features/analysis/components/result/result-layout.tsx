import { useRef, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewInstance } from 'react-native';

import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { StackHeader } from '@/components/screen/stack-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import type { Dimension } from '@/services/api/types';

import { LIST_HEADER_KEY, useRowSelection } from '../../hooks/use-row-selection';
import { DIMENSION_LABELS } from '../../utils/dimensions';
import { excludeDismissed, type ResultSection } from '../../utils/result-sections';
import { PassagePane } from './passage-pane';
import { ResultRowView } from './result-row-view';

const SCROLL_EVENT_INTERVAL_MS = 64;

type SharedRowProps = Omit<ComponentProps<typeof ResultRowView>, 'row' | 'isSelected' | 'onSelect'>;

interface ResultLayoutProps extends SharedRowProps {
  passage: string;
  sections: ResultSection[];
  headerAction: ReactNode;
  listHeader: ReactNode;
  listFooter: ReactNode;
  /** Follows the last section. A locked tab pins it until an unlocked section is selected. */
  subscribeAction: ReactNode;
}

/** The dimension control, the passage and the list of sections, which share one selection. */
export function ResultLayout({
  passage,
  sections,
  headerAction,
  listHeader,
  listFooter,
  subscribeAction,
  ...rowProps
}: ResultLayoutProps): ReactElement {
  const listRef = useRef<ScrollViewInstance>(null);
  const { rows, selectedSection, selectedFinding, ...list } = useRowSelection(sections, listRef);
  // Scrolling never pins `subscribeAction`: that remounts it, which drops its focus or press.
  const [isActionPinned, setIsActionPinned] = useState(false);
  if (isActionPinned && !selectedSection?.isLocked) setIsActionPinned(false);

  function selectDimension(dimension: Dimension): void {
    list.scrollToRow(dimension);
    setIsActionPinned(
      sections.some((section) => section.dimension === dimension && section.isLocked),
    );
  }

  const segments = sections.map(({ dimension, findingCount }) => ({
    value: dimension,
    label: `${DIMENSION_LABELS[dimension]} ${findingCount}`,
  }));
  return (
    <>
      <StackHeader title="Analysis" action={headerAction}>
        <SegmentedControl
          segments={segments}
          selectedValue={selectedSection?.dimension ?? 'atmosphere'}
          onSelect={selectDimension}
        />
      </StackHeader>
      <View className="flex-1">
        <PassagePane
          passage={passage}
          highlights={excludeDismissed(selectedSection?.findings ?? [])}
          selectedFinding={selectedFinding}
          pressCount={list.pressCount}
          onSelect={list.scrollToRow}
        />
        <ScreenScrollView
          ref={listRef}
          gap={0}
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={list.handleScroll}
          onScrollBeginDrag={list.handleDragStart}
        >
          <View onLayout={(event) => list.handleLayout(LIST_HEADER_KEY, event)}>{listHeader}</View>
          {rows.map((row) => (
            <View
              key={row.key}
              onLayout={(event) => list.handleLayout(row.key, event)}
              className="pb-3"
            >
              <ResultRowView
                row={row}
                isSelected={row.key === selectedFinding?.key}
                onSelect={list.selectRow}
                {...rowProps}
              />
            </View>
          ))}
          {subscribeAction && !isActionPinned && (
            <View className="gap-2 py-2">{subscribeAction}</View>
          )}
          {listFooter}
        </ScreenScrollView>
        {subscribeAction && isActionPinned && <ScreenFooter>{subscribeAction}</ScreenFooter>}
      </View>
    </>
  );
}
