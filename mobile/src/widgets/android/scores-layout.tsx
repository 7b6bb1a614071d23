import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type HexColor,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { LocalDate } from '../../domain/calendar';
import type { WidgetSnapshot } from '../../domain/widget-snapshot';
import { formatDate } from '../../ui/format-time';
import { RADIUS, SPACE, TYPE } from '../../ui/tokens';
import { widgetFaces, type WidgetFace } from '../widget-face';
import type { WidgetKind } from '../widget-list';
import { ScoreColumn } from './score-column';

/** The date, a title, a note and the margins. */
const HEIGHT_BESIDE_RING = 76;
const RING_SIZE_LIMITS = { min: 34, max: 112 };

type Size = Pick<WidgetInfo, 'width' | 'height'>;

function ringSizeFor({ width, height }: Size, ringCount: number): number {
  const room = Math.min(width / ringCount - SPACE.huge, height - HEIGHT_BESIDE_RING);
  return clamp(Math.floor(room), RING_SIZE_LIMITS.min, RING_SIZE_LIMITS.max);
}

interface ScoresLayoutProps {
  face: WidgetFace;
  date: LocalDate;
  size: Size;
}

/** It names its date, because Android may be late with the redraw at midnight. */
function ScoresLayout({ face, date, size }: ScoresLayoutProps): ReactElement {
  const shownDate = formatDate(date, 'weekday');
  const ringSize = ringSizeFor(size, face.rings.length);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.url }}
      accessibilityLabel={[shownDate, ...face.rings.map((ring) => ring.spoken)].join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.card,
        backgroundColor: face.background as HexColor,
      }}
    >
      <TextWidget
        text={shownDate}
        allowFontScaling={false}
        style={{
          fontSize: TYPE.axis.fontSize,
          color: face.textMuted as HexColor,
          marginBottom: SPACE.tiny,
        }}
      />
      <FlexWidget
        style={{ width: 'match_parent', flexDirection: 'row', paddingHorizontal: SPACE.small }}
      >
        {face.rings.map((ring) => (
          <ScoreColumn key={ring.title} face={face} ring={ring} ringSize={ringSize} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

export function drawAndroidWidget(
  snapshot: WidgetSnapshot,
  { scoreKinds }: WidgetKind,
  size: Size,
): WidgetRepresentation {
  const { light, dark } = widgetFaces(snapshot.scores, scoreKinds);
  return {
    light: <ScoresLayout face={light} date={snapshot.date} size={size} />,
    dark: <ScoresLayout face={dark} date={snapshot.date} size={size} />,
  };
}
