import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import type { ScoreCard } from '@/modules/night-watch';
import { MOON, MOON_STARS } from '@/theme/moon';
import { palette } from '@/theme/palette';

const MOON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="42 42 116 116">
  <linearGradient id="light" x2="1" y2="1">
    <stop offset="0" stop-color="${palette.moon}"/><stop offset="1" stop-color="${palette.peach}"/>
  </linearGradient>
  <path d="${MOON.body}" fill="url(#light)"/>
  <path d="${MOON_STARS}" fill="${palette.periwinkle}"/>
</svg>`;

/** The library calls this as a plain function and draws the result natively, so it has no hooks. */
export function ScoreWidget({ card }: { card: ScoreCard }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={card.spokenLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-evenly',
        paddingHorizontal: 14,
        paddingVertical: 4,
        borderRadius: 24,
        backgroundGradient: { from: palette.skyIndigo, to: palette.ground, orientation: 'TL_BR' },
      }}
    >
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
        <SvgWidget svg={MOON_SVG} style={{ width: 18, height: 18, marginRight: 6 }} />
        <TextWidget
          text={card.title.toUpperCase()}
          maxLines={1}
          truncate="END"
          style={{ fontFamily: 'Manrope_700Bold', fontSize: 11, color: palette.textSoft }}
        />
      </FlexWidget>
      <TextWidget
        text={String(card.score ?? '—')}
        allowFontScaling={false}
        style={{ fontFamily: 'Manrope_800ExtraBold', fontSize: 44, color: card.color }}
      />
      <TextWidget
        text={card.caption}
        maxLines={1}
        truncate="END"
        style={{ fontFamily: 'Manrope_700Bold', fontSize: 13, color: palette.text }}
      />
    </FlexWidget>
  );
}
