import { createRequire } from 'node:module';
import pdfmake from 'pdfmake';

// Plain JavaScript, because a worker thread loads its file without the compiler.

const require = createRequire(import.meta.url);
const unifont =
  require.resolve('@fontsource/unifontex/files/unifontex-latin-400-normal.woff');
const FONTS = {
  NotoSans: {
    normal:
      require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
    bold: require.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
  },
  NotoSansArabic: {
    normal:
      require.resolve('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
    bold: require.resolve('@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf'),
  },
  Unifont: { normal: unifont, bold: unifont },
};

pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path =>
  Object.values(FONTS).flatMap(Object.values).includes(path),
);
pdfmake.setTableLayouts({
  ruled: {
    hLineWidth: index => (index === 0 ? 0 : 0.5),
    hLineColor: index => (index === 1 ? '#000000' : '#D9D9D9'),
    vLineWidth: () => 0,
    paddingLeft: () => 0,
    paddingRight: () => 0,
    paddingTop: () => 6,
    paddingBottom: () => 6,
  },
});

/** Functions cannot be sent to a thread, so the page numbers join the footer's columns here. */
export default function draw({ footer, ...definition }) {
  const numbered = (page, pages) => ({
    ...footer,
    columns: [
      ...footer.columns,
      { text: `${page} / ${pages}`, width: 50, alignment: 'right' },
    ],
  });
  return pdfmake.createPdf({ ...definition, footer: numbered }).getBuffer();
}
