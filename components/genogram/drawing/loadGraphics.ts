import { COLORS, FONTS } from '@/constants/tokens';
import { Lato_700Bold } from '@expo-google-fonts/lato/700Bold';
import { loadData, Skia, TextAlign } from '@shopify/react-native-skia';

import type { LayOutText } from './types';

/** Prepares Skia for drawing. A Skia paragraph falls back to the phone's own fonts for scripts that Lato lacks. */
export const loadGraphics = async (): Promise<LayOutText> => {
  const typeface = await loadData(Lato_700Bold, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) throw new Error(`Skia could not decode the font ${FONTS.bold}`);
  const fontProvider = Skia.TypefaceFontProvider.Make();
  fontProvider.registerFont(typeface, FONTS.bold);

  return ({ text, color, fontSize, lineHeight, maxWidth, maxLineCount }) => {
    const paragraphStyle = { textAlign: TextAlign.Center, maxLines: maxLineCount, ellipsis: '…' };
    const paragraph = Skia.ParagraphBuilder.Make(paragraphStyle, fontProvider)
      .pushStyle({
        color: Skia.Color(COLORS[color]),
        fontFamilies: [FONTS.bold],
        fontSize,
        heightMultiplier: lineHeight / fontSize
      })
      .addText(text)
      .build();
    paragraph.layout(maxWidth);
    const width = paragraph.getLongestLine();
    return {
      width,
      height: paragraph.getHeight(),
      paint: (canvas, left, top) => paragraph.paint(canvas, left - (maxWidth - width) / 2, top)
    };
  };
};
