import { use, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Dimensions, View } from 'react-native';
import { ViewportContext } from '@/src/context/viewport';

/** How far beyond the window rows are still drawn, as a share of its height. */
const MARGIN = 0.5;

interface Props {
  children: ReactNode[];
}

/** A few rows of a table. While they are far out of view, a gap of their height stands in for them. */
export function RowGroup({ children }: Props): ReactNode {
  const watchViewport = use(ViewportContext);
  const view = useRef<View>(null);
  const [gapPerRow, setGapPerRow] = useState<number | null>(null);
  const rowCount = children.length;

  useLayoutEffect(
    () =>
      watchViewport?.(() =>
        view.current?.measureInWindow((_left, top, _width, height) => {
          const windowHeight = Dimensions.get('window').height;
          const isFar = top > windowHeight * (1 + MARGIN) || top + height < -windowHeight * MARGIN;
          setGapPerRow((gap) => (isFar ? (gap ?? height / rowCount) : null));
        }),
      ),
    [watchViewport, rowCount],
  );

  return (
    <View ref={view} style={gapPerRow !== null && { height: gapPerRow * rowCount }}>
      {gapPerRow === null && children}
    </View>
  );
}
