import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollViewInstance } from 'react-native';

import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { SCROLL_EDGE_HEIGHT } from '@/components/screen/scroll-edge-gradient';
import { CONTENT_COLUMN_STYLE } from '@/constants/layout';

import { usePassageScroll } from '../../hooks/use-passage-scroll';
import { splitSegments } from '../../utils/passage-layout';
import type { ResultFinding } from '../../utils/result-sections';
import { PaneToggle } from './pane-toggle';
import { PassageParagraph } from './passage-paragraph';

const CONTENT_STYLE = { ...CONTENT_COLUMN_STYLE, paddingTop: SCROLL_EDGE_HEIGHT };

interface PassagePaneProps {
  passage: string;
  highlights: ResultFinding[];
  selectedFinding: ResultFinding | undefined;
  pressCount: number;
  onSelect: (key: string) => void;
}

export function PassagePane({
  passage,
  highlights,
  selectedFinding,
  pressCount,
  onSelect,
}: PassagePaneProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const scrollRef = useRef<ScrollViewInstance>(null);
  const scroll = usePassageScroll(passage, selectedFinding?.start, pressCount, scrollRef);
  const maxHeight = isExpanded ? '72%' : '29%';
  return (
    <>
      <View style={{ height: scroll.contentHeight ?? maxHeight, maxHeight }}>
        <ScreenScrollView
          ref={scrollRef}
          testID="analysed-passage"
          contentContainerStyle={CONTENT_STYLE}
          onLayout={scroll.recordViewport}
          onContentSizeChange={scroll.recordContentSize}
        >
          {scroll.paragraphs.map((paragraph) => (
            <PassageParagraph
              key={paragraph.start}
              segments={splitSegments(passage, paragraph, highlights)}
              selectedKey={selectedFinding?.key}
              onSelect={onSelect}
              onLayout={(event) => scroll.recordLayout(paragraph, event)}
              onTextLayout={(event) => scroll.recordLines(paragraph, event)}
            />
          ))}
        </ScreenScrollView>
      </View>
      {(isExpanded || scroll.isOverflowing) && (
        <PaneToggle isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      )}
    </>
  );
}
