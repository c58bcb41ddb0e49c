import { useRef, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewInstance } from 'react-native';

import { ScreenFooter } from '@/components/screen/screen-footer';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { StackHeader } from '@/components/screen/stack-header';
import { SegmentedControl } from '@/components/ui/segmented-control';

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
  /** Pinned while a locked section is selected; otherwise it follows the last section. */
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
  const isActionPinned = selectedSection?.isLocked;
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
          onSelect={list.scrollToRow}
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
