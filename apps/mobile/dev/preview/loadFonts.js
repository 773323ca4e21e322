import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import boldUrl from '../../assets/fonts/Figtree-Bold.ttf';
import extraBoldUrl from '../../assets/fonts/Figtree-ExtraBold.ttf';
import regularUrl from '../../assets/fonts/Figtree-Regular.ttf';
import semiBoldUrl from '../../assets/fonts/Figtree-SemiBold.ttf';

const FONTS = [
  { family: 'Figtree-Regular', url: regularUrl, weight: '400' },
  { family: 'Figtree-SemiBold', url: semiBoldUrl, weight: '600' },
  { family: 'Figtree-Bold', url: boldUrl, weight: '700' },
  { family: 'Figtree-ExtraBold', url: extraBoldUrl, weight: '800' },
  { family: 'Ionicons', url: ioniconsUrl, weight: '400' },
];

/** Registers the fonts that the native projects bundle as assets. */
export async function loadFonts() {
  const fontFaces = FONTS.map(
    ({ family, url, weight }) => new FontFace(family, `url(${url})`, { weight }),
  );
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
}
