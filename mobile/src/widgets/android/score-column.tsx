import type { ReactElement } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
} from 'react-native-android-widget';

import { SPACE, TYPE } from '../../ui/tokens';
import type { WidgetFace, WidgetRing } from '../widget-face';

const RING_RADIUS = 44;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function ringSvg({ color, fraction }: WidgetRing): string {
  const circle = `cx="50" cy="50" r="${RING_RADIUS}" fill="none" stroke="${color}" stroke-width="11"`;
  const track = `<circle ${circle} stroke-opacity="0.16"/>`;
  const arc = `<circle ${circle} stroke-linecap="round" stroke-dasharray="${fraction * RING_LENGTH} ${RING_LENGTH}" transform="rotate(-90 50 50)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${track}${fraction > 0 ? arc : ''}</svg>`;
}

interface LineProps {
  text: string;
  fontSize: number;
  fontWeight: 'normal' | 'bold';
  color: string;
}

/** A widget is a picture of a fixed size, which larger text would overflow. */
function Line({ text, fontSize, fontWeight, color }: LineProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize, fontWeight, color: color as HexColor }}
    />
  );
}

interface ScoreColumnProps {
  face: WidgetFace;
  ring: WidgetRing;
  ringSize: number;
}

export function ScoreColumn({ face, ring, ringSize }: ScoreColumnProps): ReactElement {
  const square = { width: ringSize, height: ringSize };
  return (
    <FlexWidget style={{ flex: 1, width: 0, alignItems: 'center' }}>
      <OverlapWidget style={{ ...square, marginBottom: SPACE.tiny }}>
        <SvgWidget svg={ringSvg(ring)} style={square} />
        <FlexWidget style={{ ...square, alignItems: 'center', justifyContent: 'center' }}>
          <Line
            text={ring.figure}
            fontSize={ringSize * ring.figureShare}
            fontWeight="bold"
            color={face.text}
          />
        </FlexWidget>
      </OverlapWidget>
      <Line text={ring.title} fontSize={TYPE.label.fontSize} fontWeight="bold" color={face.text} />
      <Line
        text={ring.note}
        fontSize={TYPE.axis.fontSize}
        fontWeight="normal"
        color={face.textMuted}
      />
    </FlexWidget>
  );
}
