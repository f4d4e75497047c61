import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { fonts as systemFonts } from '@tamagui/config/v6-base';
import { createFont, isWeb } from 'tamagui';

export const fontFiles = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold };

/** Each weight is a family of its own, because Android cannot pick a loaded face by weight. */
function manrope(face: keyof typeof fontFiles, weight: number) {
  return createFont({
    family: isWeb ? `${face}, system-ui, sans-serif` : face,
    size: systemFonts.body.size,
    lineHeight: systemFonts.body.lineHeight,
    face: { [weight]: { normal: face } },
  });
}

export const fonts = {
  body: manrope('Manrope_500Medium', 500),
  heading: manrope('Manrope_700Bold', 700),
  display: manrope('Manrope_800ExtraBold', 800),
};
