import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { Asset } from 'expo-asset';
import type { FontWeight } from '../printer.ts';

const FONT_ASSETS: Record<FontWeight, number> = {
  400: AtkinsonHyperlegibleNext_400Regular,
  500: AtkinsonHyperlegibleNext_500Medium,
  600: AtkinsonHyperlegibleNext_600SemiBold,
  700: AtkinsonHyperlegibleNext_700Bold,
};

export async function getFontUri(weight: FontWeight): Promise<string> {
  // In a release build this needs no network: on Android it copies the bundled resource to a readable file.
  const { localUri } = await Asset.fromModule(FONT_ASSETS[weight]).downloadAsync();
  if (!localUri) {
    throw new Error(`the font of weight ${weight} has no localUri`);
  }
  return localUri;
}
