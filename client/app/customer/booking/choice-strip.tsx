import {
  Children,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { ScrollView } from 'react-native';
import { Row, Strip } from '../../../components/layout';

interface ChoiceStripProps {
  label: string;
  chosenIndex: number;
  /** Of about the same width. */
  children: ReactNode;
}

/** A sideways row of choices that keeps the chosen one in view. */
export function ChoiceStrip({
  label,
  chosenIndex,
  children,
}: ChoiceStripProps): ReactElement {
  const strip = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const [viewWidth, setViewWidth] = useState(0);
  const middle = ((chosenIndex + 0.5) * rowWidth) / Children.count(children);
  const x = viewWidth && Math.max(0, middle - viewWidth / 2);
  useEffect(() => {
    strip.current?.scrollTo({ x });
  }, [x]);

  return (
    <Strip
      ref={strip}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
    >
      <Row
        role="radiogroup"
        aria-label={label}
        gap="sm"
        align="stretch"
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      >
        {children}
      </Row>
    </Strip>
  );
}
